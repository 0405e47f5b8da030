import type { ListedZone } from '@smart-mattress/contract';
import { normalizeSearch } from '@smart-mattress/domain';

/** The zones that match what was typed, with `current` first if it is among them. */
export function searchZones(zones: ListedZone[], typed: string, current: string): ListedZone[] {
  const wanted = normalizeSearch(typed);
  const found = zones.filter(({ name, keywords }) =>
    normalizeSearch([name, ...keywords].join('|')).includes(wanted),
  );
  return [
    ...found.filter(({ name }) => name === current),
    ...found.filter(({ name }) => name !== current),
  ];
}
