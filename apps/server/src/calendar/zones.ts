import { toIso, type Instant, type UtcOffset } from '@smart-mattress/domain';
// Node's own zone rules are as old as its release, and miss later changes of the law.
import moment from 'moment-timezone';

import { invalidField } from '../ApiError';

/** IANA has dropped these names, but Node took them, so a database or a controller may hold one. */
const FORMER_NAMES = {
  'us/pacific-new': 'America/Los_Angeles',
  'canada/east-saskatchewan': 'America/Regina',
  'systemv/ast4': 'America/Puerto_Rico',
  'systemv/ast4adt': 'America/Halifax',
  'systemv/est5': 'America/Panama',
  'systemv/est5edt': 'America/New_York',
  'systemv/cst6': 'America/Regina',
  'systemv/cst6cdt': 'America/Chicago',
  'systemv/mst7': 'America/Phoenix',
  'systemv/mst7mdt': 'America/Denver',
  'systemv/pst8': 'Pacific/Pitcairn',
  'systemv/pst8pdt': 'America/Los_Angeles',
  'systemv/yst9': 'Pacific/Gambier',
  'systemv/yst9ydt': 'America/Anchorage',
  'systemv/hst10': 'Pacific/Honolulu',
};

const SPELLINGS = new Map([
  ...moment.tz.names().map((name) => [name.toLowerCase(), name] as const),
  ...Object.entries(FORMER_NAMES),
]);

/** The zone's proper spelling, or a 400 that names `field`. */
export function checkZone(name: string, field: string): string {
  const spelling = SPELLINGS.get(name.toLowerCase());
  if (!spelling) throw invalidField(field, 'must be an IANA time zone, such as Asia/Tokyo');
  return spelling;
}

/** The offset at `from`, then each change up to `to`. */
export function offsetsBetween(timeZone: string, from: Instant, to: Instant): UtcOffset[] {
  const { untils, offsets: minutesWest } = moment.tz.zone(checkZone(timeZone, 'timeZone'))!;
  const offsets: UtcOffset[] = [];
  for (const [index, until] of untils.entries()) {
    const start = Math.max(from, untils[index - 1] ?? from);
    const minutes = 0 - Math.round(minutesWest[index]!);
    if (until > from && start <= to && minutes !== offsets.at(-1)?.minutes) {
      offsets.push({ from: toIso(start), minutes });
    }
  }
  return offsets;
}
