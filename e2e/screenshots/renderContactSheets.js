import { mkdir, readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { program } from 'commander';
import '@komora/dev/preview/buildPreview.js';
import { launchBrowser } from '../support/launchBrowser.js';
import { captureScene } from './captureScene.js';
import { composeSheet } from './composeSheet.js';

const SCENE_DIRECTORY = new URL('scenes/', import.meta.url);
const OUTPUT_DIRECTORY = new URL('output/', import.meta.url);
const SCENES_PER_SHEET = 5;

const options = program
  .description('Renders the scenes of e2e/screenshots/scenes into contact sheets.')
  .option('--only <files...>', 'scene files, without extension')
  .option('--scene <pattern>', 'regular expression for scene names', '')
  .option('--languages <languages...>', 'languages', ['en', 'uk'])
  .option('--themes <themes...>', 'themes', ['light', 'dark'])
  .option('--widths <widths...>', 'screen widths in dp', ['320', '390', '430'])
  .option('--font-scale <factor>', 'system font scale', Number, 1)
  .option('--pixel-ratio <ratio>', 'device pixel ratio', Number, 1)
  .parse()
  .opts();

async function renderSheets(browser, { sheetName, scenes, language }) {
  const captures = [];
  for (const scene of scenes) {
    try {
      captures.push(...(await captureScene(browser, scene, { ...options, language })));
    } catch (error) {
      console.error(`Scene "${scene.name}" (${language}) failed: ${error.message}`);
      process.exitCode = 1;
    }
  }
  for (const variant of new Set(captures.map(capture => capture.variant))) {
    const file = new URL(`${sheetName}-${language}-${variant}.png`, OUTPUT_DIRECTORY);
    await writeFile(
      file,
      await composeSheet(
        browser,
        captures.filter(capture => capture.variant === variant),
        options,
      ),
    );
    console.log(path.relative('.', fileURLToPath(file)));
  }
}

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
const browser = await launchBrowser();
const fileNames =
  options.only ?? (await readdir(SCENE_DIRECTORY)).map(file => path.parse(file).name);

for (const fileName of fileNames) {
  const { default: allScenes } = await import(new URL(`${fileName}.js`, SCENE_DIRECTORY));
  const matchingScenes = allScenes.filter(scene => new RegExp(options.scene, 'i').test(scene.name));
  for (let index = 0; index < matchingScenes.length; index += SCENES_PER_SHEET) {
    const sheetName = `${fileName}-${index / SCENES_PER_SHEET + 1}`;
    const scenes = matchingScenes.slice(index, index + SCENES_PER_SHEET);
    await Promise.all(
      options.languages.map(language => renderSheets(browser, { sheetName, scenes, language })),
    );
  }
}
await browser.close();
