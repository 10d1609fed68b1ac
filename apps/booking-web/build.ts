import { execSync } from 'node:child_process';
import { readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';

// A running development server keeps serving the previous build until this one is complete.
const STAGING_DIRECTORY = '.expo/export';
const OUTPUT_DIRECTORY = 'dist';

function compressScripts(directory: string): void {
  const scriptNames = readdirSync(directory).filter((name) => name.endsWith('.js'));
  for (const path of scriptNames.map((name) => join(directory, name))) {
    const content = readFileSync(path);
    writeFileSync(`${path}.br`, brotliCompressSync(content));
    writeFileSync(`${path}.gz`, gzipSync(content, { level: 9 }));
  }
}

execSync(`expo export --platform web --output-dir ${STAGING_DIRECTORY}`, {
  stdio: ['ignore', 'ignore', 'inherit'],
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});
compressScripts(join(STAGING_DIRECTORY, 'client/_expo/static/js/web'));
rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
renameSync(STAGING_DIRECTORY, OUTPUT_DIRECTORY);
console.log('Built the booking page.');
