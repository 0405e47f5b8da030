const LABEL_WIDTH = 44;
const CELL_WIDTH = 22;

export function printRow(label: string, cells: readonly string[]): void {
  const row = label.padEnd(LABEL_WIDTH) + cells.map((cell) => cell.padEnd(CELL_WIDTH)).join('');
  console.log(row.trimEnd());
}

export function formatPercent(share: number): string {
  return `${(100 * share).toFixed(1)}%`;
}
