import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns `CHROMIUM_PATH`, or else the first Chromium executable on `PATH`. */
export function findChromiumPath(): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const candidatePaths = PATH.split(delimiter).flatMap((directory) =>
    EXECUTABLE_NAMES.map((name) => join(directory, name)),
  );

  const executablePath = CHROMIUM_PATH ?? candidatePaths.find((path) => existsSync(path));
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  return executablePath;
}
