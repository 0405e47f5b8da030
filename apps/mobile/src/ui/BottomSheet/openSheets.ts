let count = 0;

/** Returns the function that counts the sheet as closed. */
export function countOpenSheet(): () => void {
  count++;
  return () => void count--;
}

/** iOS cannot present a sheet beside an open one, so a sheet that opens by itself asks this first. */
export function isAnySheetOpen(): boolean {
  return count > 0;
}
