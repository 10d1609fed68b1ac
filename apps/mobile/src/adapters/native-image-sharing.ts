import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export async function shareNativePngImage(fileName: string, base64: string): Promise<void> {
  const file = new File(Paths.cache, fileName);
  file.write(base64, { encoding: 'base64' });
  await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png' });
}
