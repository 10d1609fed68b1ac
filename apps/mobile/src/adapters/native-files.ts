import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { AppDependencies, PickedFile } from '../dependencies';

export async function pickNativeFile(): Promise<PickedFile | null> {
  // No type filter: providers report CSV and iCalendar files under many types, and the server checks the content.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  const asset = assets?.[0];
  if (!asset) return null;

  const cachedCopy = new File(asset.uri);
  return {
    name: asset.name,
    byteCount: cachedCopy.size,
    readBytes: () => cachedCopy.bytes().finally(() => cachedCopy.delete()),
  };
}

export const shareNativeCsvFile: AppDependencies['shareCsvFile'] = async ({ filename, content }) => {
  // The receiving app can read the file after the sheet has closed, so it stays until the next export.
  const directory = new Directory(Paths.cache, 'exports');
  if (directory.exists) directory.delete();
  directory.create();

  const file = new File(directory, filename);
  file.write(new TextEncoder().encode(content));
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
};
