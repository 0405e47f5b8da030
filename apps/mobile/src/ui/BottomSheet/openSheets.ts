const closers = new Set<() => void>();
let whenAllClosed: (() => void) | undefined;

function proceedIfAllClosed(): void {
  if (isAnySheetOpen()) return;
  const proceed = whenAllClosed;
  whenAllClosed = undefined;
  proceed?.();
}

/** `close` asks this sheet to close. Returns the function to call once it has. */
export function addOpenSheet(close: () => void): () => void {
  closers.add(close);
  return () => {
    closers.delete(close);
    proceedIfAllClosed();
  };
}

/** iOS cannot present a sheet beside an open one, so a sheet that opens by itself asks this first. */
export function isAnySheetOpen(): boolean {
  return closers.size > 0;
}

/** A sheet that is busy or holds unsaved text stays, and `proceed` waits until it has closed too. */
export function closeSheets(proceed?: () => void): void {
  whenAllClosed = proceed;
  closers.forEach((close) => close());
  proceedIfAllClosed();
}
