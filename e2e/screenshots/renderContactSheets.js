import { mkdir, readdir, writeFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { program } from 'commander';
import { launchBrowser } from '../support/launchBrowser.js';
import { captureScene } from './captureScene.js';
import { composeSheet } from './composeSheet.js';

const SCENE_DIRECTORY = path.join(import.meta.dirname, 'scenes');
const OUTPUT_DIRECTORY = path.join(import.meta.dirname, 'output');
const SCENES_PER_SHEET = 5;

const options = program
  .description('Renders the scenes of e2e/screenshots/scenes into contact sheets and audits them.')
  .option('--only <files...>', 'scene files, without extension')
  .option('--scene <pattern>', 'regular expression for scene names', '')
  .option('--languages <languages...>', 'languages', ['en', 'uk'])
  .option('--themes <themes...>', 'themes', ['light', 'dark'])
  .option('--widths <widths...>', 'screen widths in dp', ['320', '390', '430'])
  .option('--font-scale <factor>', 'system font scale', Number, 1)
  .option('--pixel-ratio <ratio>', 'device pixel ratio', Number, 1)
  .option('--workers <count>', 'browsers that run at once', Number, availableParallelism())
  .parse()
  .opts();

function reportFailure(message) {
  console.error(message);
  process.exitCode = 1;
}

function reportViolations(captures) {
  for (const violation of new Set(captures.flatMap(capture => capture.violations))) {
    const variants = captures
      .filter(capture => capture.violations.includes(violation))
      .map(capture => capture.variant);
    reportFailure(`Scene "${captures[0].name}" (${variants.join(', ')}): ${violation}`);
  }
}

async function listSheets() {
  const fileNames =
    options.only ?? (await readdir(SCENE_DIRECTORY)).map(file => path.parse(file).name);
  const namePattern = new RegExp(options.scene, 'i');
  const sheets = [];
  for (const fileName of fileNames) {
    const { default: allScenes } = await import(`./scenes/${fileName}.js`);
    const matchingScenes = allScenes.filter(scene => namePattern.test(scene.name));
    for (let index = 0; index < matchingScenes.length; index += SCENES_PER_SHEET) {
      const name = `${fileName}-${index / SCENES_PER_SHEET + 1}`;
      const scenes = matchingScenes.slice(index, index + SCENES_PER_SHEET);
      sheets.push(...options.languages.map(language => ({ name, scenes, language })));
    }
  }
  return sheets;
}

async function renderSheet(browser, { name, scenes, language }) {
  const captures = [];
  for (const scene of scenes) {
    try {
      const sceneCaptures = await captureScene(browser, scene, { ...options, language });
      reportViolations(sceneCaptures);
      captures.push(...sceneCaptures);
    } catch (error) {
      reportFailure(`Scene "${scene.name}" (${language}) failed: ${error.message}`);
    }
  }

  const page = await browser.newPage({ deviceScaleFactor: options.pixelRatio });
  for (const variant of new Set(captures.map(capture => capture.variant))) {
    const file = path.join(OUTPUT_DIRECTORY, `${name}-${variant}.png`);
    const variantCaptures = captures.filter(capture => capture.variant === variant);
    await writeFile(file, await composeSheet(page, variantCaptures));
    console.log(path.relative('.', file));
  }
  await page.close();
}

async function runWorker(sheetQueue) {
  const browser = await launchBrowser();
  while (sheetQueue.length > 0) {
    await renderSheet(browser, sheetQueue.shift());
  }
  await browser.close();
}

await import('@komora/dev/preview/buildPreview.js');
await mkdir(OUTPUT_DIRECTORY, { recursive: true });
const sheetQueue = await listSheets();
const workerCount = Math.min(options.workers, sheetQueue.length);
await Promise.all(Array.from({ length: workerCount }, () => runWorker(sheetQueue)));
