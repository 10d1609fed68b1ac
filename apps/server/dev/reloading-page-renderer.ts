import { statSync } from 'node:fs';
import { createRequire } from 'node:module';
import { createExpoPageRenderer } from '../src/adapters/expo-page-renderer';
import { html } from '../src/html';
import type { PageRenderer } from '../src/providers/page-renderer';

const NO_BUILD_PAGE = html`<!doctype html>
  <html lang="en">
    <meta http-equiv="refresh" content="2" />
    <title>Waiting for the booking page</title>
    <p>This page reloads when <code>npm run dev</code> or <code>npm run build</code> has built the booking page.</p>
  </html>`;

/** Renders with the latest build in `buildDirectory`, which may not exist yet. */
export function createReloadingPageRenderer(buildDirectory: string): PageRenderer {
  let renderer = createExpoPageRenderer(buildDirectory);
  let loadedBuildTimeMs: number | undefined;

  return {
    assetDirectory: renderer.assetDirectory,
    async renderPage(url, pageData) {
      const buildTimeMs = statSync(buildDirectory, { throwIfNoEntry: false })?.mtimeMs;
      if (buildTimeMs === undefined) return Buffer.from(NO_BUILD_PAGE.markup);

      if (buildTimeMs !== loadedBuildTimeMs) {
        unloadModules(buildDirectory);
        renderer = createExpoPageRenderer(buildDirectory);
        loadedBuildTimeMs = buildTimeMs;
      }
      return renderer.renderPage(url, pageData);
    },
  };
}

function unloadModules(directory: string): void {
  const { cache } = createRequire(import.meta.url);
  for (const path of Object.keys(cache)) {
    if (path.startsWith(directory)) Reflect.deleteProperty(cache, path);
  }
}
