interface Mark {
  x: number;
  labelWidth: number;
}

/**
 * Where each mark's label starts: after the mark, else before it, else nowhere, so that no label
 * covers a mark or another label. The marks are in order, and `reach` is the room that one takes.
 */
export function placeLabels(
  marks: readonly Mark[],
  [left, right]: readonly [number, number],
  reach: number,
): (number | null)[] {
  let freeFrom = left;
  return marks.map(({ x, labelWidth }, index) => {
    const next = marks[index + 1];
    const fitsAfter = x + reach + labelWidth <= (next ? next.x - reach : right);
    const fitsBefore = x - reach - labelWidth >= freeFrom;
    freeFrom = x + reach + (fitsAfter ? labelWidth : 0);
    if (fitsAfter) return x + reach;
    return fitsBefore ? x - reach - labelWidth : null;
  });
}
