import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const FOLDER = 'exports';

/** The file stays in the app's own cache: the app that receives it may read it after the sheet shuts. */
export async function shareCsv(name: string, text: string): Promise<void> {
  const file = new File(Paths.cache, FOLDER, name);
  file.create({ overwrite: true, intermediates: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}

export function deleteSharedFiles(): void {
  const folder = new Directory(Paths.cache, FOLDER);
  if (folder.exists) folder.delete();
}
