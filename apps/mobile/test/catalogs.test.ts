import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { formatter } from '@lingui/format-po';

const SOURCE_DIRECTORIES = ['src', '../../packages/booking/src', '../../packages/ui/src'];

function readDutchCatalogs(directory) {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('nl.po'))
    .map((filename) => {
      const content = readFileSync(join(directory, filename), 'utf8');
      return formatter().parse(content, { filename, locale: 'nl', sourceLocale: 'en' });
    });
}

// The app merges its catalogs. A message with two meanings needs a `context`.
test('translates a message the same way in every catalog', async () => {
  const catalogs = await Promise.all(SOURCE_DIRECTORIES.flatMap(readDutchCatalogs));
  const entries = catalogs.flatMap((catalog) => Object.entries(catalog));
  const mergedCatalog = Object.fromEntries(entries);

  const overriddenEntries = entries.filter(([id, { translation }]) => translation !== mergedCatalog[id].translation);

  expect(overriddenEntries).toEqual([]);
});
