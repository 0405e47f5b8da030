import { toIso, type Instant, type UtcOffset } from '@smart-mattress/domain';
import { LRUCache } from 'lru-cache';
import { Temporal } from 'temporal-polyfill';

import { invalidField } from '../ApiError';

/** Temporal would also take a fixed offset or a whole timestamp, which follow no clock change. */
const ZONE_NAME = /^[a-z][\w+/-]*$/i;
const NANOSECONDS_PER_MINUTE = 60e9;

function zoned(timeZone: string, instant: Instant): Temporal.ZonedDateTime {
  return Temporal.Instant.fromEpochMilliseconds(instant).toZonedDateTimeISO(timeZone);
}

// Temporal is slow, so each name and each year of a zone is worked out once.
const spellings = new LRUCache<string, string>({
  max: 1000,
  memoMethod: (name) => zoned(name, 0).timeZoneId,
});
const years = new LRUCache<string, UtcOffset[], { timeZone: string; year: number }>({
  max: 10_000,
  memoMethod(_key, _stale, { context: { timeZone, year } }) {
    const offsets: UtcOffset[] = [];
    let moment: Temporal.ZonedDateTime | null = zoned(timeZone, Date.UTC(year, 0));
    while (moment && moment.epochMilliseconds < Date.UTC(year + 1, 0)) {
      const minutes = Math.round(moment.offsetNanoseconds / NANOSECONDS_PER_MINUTE);
      offsets.push({ from: toIso(moment.epochMilliseconds), minutes });
      moment = moment.getTimeZoneTransition('next');
    }
    return offsets;
  },
});

/** The zone's proper spelling, or a 400 that names `field`. */
export function checkZone(name: string, field: string): string {
  try {
    if (ZONE_NAME.test(name)) return spellings.memo(name);
  } catch {
    // An unknown name, refused below.
  }
  throw invalidField(field, 'must be an IANA time zone, such as Asia/Tokyo');
}

/** The offset at `from`, then each change up to `to`. */
export function offsetsBetween(timeZone: string, from: Instant, to: Instant): UtcOffset[] {
  const offsets: UtcOffset[] = [];
  const [first, last] = [toIso(from), toIso(to)];
  for (let year = parseInt(first); year <= parseInt(last); year++) {
    for (const offset of years.memo(`${timeZone} ${year}`, { context: { timeZone, year } })) {
      if (offset.from <= first) offsets[0] = { from: first, minutes: offset.minutes };
      else if (offset.from <= last && offset.minutes !== offsets.at(-1)?.minutes)
        offsets.push(offset);
    }
  }
  return offsets;
}
