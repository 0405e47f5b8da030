/** Where a line may wrap: after a separator, and between two dates that each have a month. */
const BREAK = /( · |・| – |〜(?=\d+[月年]))/g;

export function splitAtDates(name: string): string[] {
  return name.replace(BREAK, '$1\n').split('\n');
}
