// Saves a phone-size screenshot of each scene in scenes/.
// Options: --filter <regular expression for scene names>, and --variant <nl|en>-<light|dark>-<320|390>, repeatable.
import { execSync } from 'node:child_process';
import { readdir } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { chromium } from '@playwright/test';
import { findChromiumPath } from '@salon/server/test/chromium';
import { captureScene } from './capture-scene';
import type { Scene } from './scene';
import { runWithServers } from './servers';
import { parseVariant } from './variant';

const SCENES_DIRECTORY = new URL('scenes/', import.meta.url);

async function loadScenes(): Promise<Scene[]> {
  const fileNames = await readdir(SCENES_DIRECTORY);
  const modules = await Promise.all(
    fileNames.map((fileName) => import(new URL(fileName, SCENES_DIRECTORY).href) as Promise<{ scenes: Scene[] }>),
  );
  return modules.flatMap(({ scenes }) => scenes);
}

const { values: options } = parseArgs({
  options: {
    filter: { type: 'string', default: '' },
    variant: { type: 'string', multiple: true, default: ['nl-light-390'] },
  },
});
const variants = options.variant.map(parseVariant);
const scenes = (await loadScenes()).filter(({ name }) => new RegExp(options.filter).test(name));

if (scenes.some(({ name }) => name.startsWith('web-'))) execSync('npm run --silent build', { stdio: 'inherit' });

const browser = await chromium.launch({ executablePath: findChromiumPath() });
try {
  // A scene can change data, so each variant starts from a fresh database.
  for (const variant of variants) {
    await runWithServers(async (urls) => {
      for (const scene of scenes) {
        await captureScene(browser, urls, scene, variant).catch((error: unknown) => {
          console.error(`Scene ${scene.name} failed:`, error);
          process.exitCode = 1;
        });
      }
    });
  }
} finally {
  await browser.close();
}
