import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** The file stays in the app's own cache: the app that receives it may read it after the sheet shuts. */
export async function shareCsv(name: string, text: string): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}
