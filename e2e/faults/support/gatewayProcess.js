// Runs `gateway run` with a system clock that is offset by the milliseconds in CLOCK_OFFSET_FILE.
import { readFileSync } from 'node:fs';

const getRealTimeMs = Date.now;
Date.now = () => getRealTimeMs() + Number(readFileSync(process.env.CLOCK_OFFSET_FILE, 'utf8'));

process.argv.push('run');
await import('@komora/gateway/src/cli/gateway.js');
