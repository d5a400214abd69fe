// Checks the parts of both release builds that need neither the Android SDK nor Xcode.
import fs from 'node:fs/promises';

import { checkBundle } from './checkBundle.js';
import { checkAutolinking, checkCodegen } from './checkNativeLinking.js';
import { OUTPUT_DIRECTORY } from './mobileCommands.js';

await fs.rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
await fs.mkdir(OUTPUT_DIRECTORY);

for (const platform of ['android', 'ios']) {
  console.log(`${platform} autolinking: ${await checkAutolinking(platform)}`);
  console.log(`${platform} codegen: ${await checkCodegen(platform)}`);
  console.log(`${platform} bundle: ${await checkBundle(platform)}`);
}
