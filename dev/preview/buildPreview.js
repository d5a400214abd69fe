import { build } from 'vite';
import { createViteConfig } from './createViteConfig.js';

await build(createViteConfig({ isDevelopment: false }));
