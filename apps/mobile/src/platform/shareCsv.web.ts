import { MINUTE_MS } from '@smart-mattress/domain';

/** A browser downloads it instead. */
export async function shareCsv(name: string, text: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([text], { type: 'text/csv;charset=utf-8' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), MINUTE_MS);
}

/** A download belongs to whoever saved it, so the app has nothing to delete. */
export function deleteSharedFiles(): void {}
