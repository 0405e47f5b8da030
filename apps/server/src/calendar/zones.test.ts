import { DAY_MS, HOUR_MS, offsetAt, toInstant, toIso } from '@smart-mattress/domain';
import { expect, it } from 'vitest';

import { checkZone, offsetsBetween } from './zones';

/** Node's own zone data. It is right about past years, whatever its age. */
function oracleFor(timeZone: string) {
  const format = new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' });
  return (instant: number) => {
    const [, sign = '+', hours = 0, minutes = 0] = /GMT(?:([+-])(\d+):(\d+))?/.exec(
      format.format(instant),
    )!;
    return Number(`${sign}1`) * (Number(hours) * 60 + Number(minutes));
  };
}

it.each([
  'Asia/Tokyo',
  'America/New_York',
  'Australia/Lord_Howe',
  'America/Santiago',
  'America/Havana',
  'Africa/Casablanca',
  'Africa/Cairo',
  'Asia/Gaza',
  'Asia/Kathmandu',
  'Pacific/Chatham',
  'Antarctica/Troll',
  'UTC',
])('finds every clock change of %s', (timeZone) => {
  const [from, to] = [Date.UTC(2021, 5), Date.UTC(2024, 5)];
  const offsets = offsetsBetween(timeZone, from, to);
  const probes = offsets
    .slice(1)
    .flatMap((offset) => [Date.parse(offset.from) - 1, Date.parse(offset.from)]);
  for (let instant = from; instant < to; instant += 3 * DAY_MS + HOUR_MS) probes.push(instant);
  expect(probes.map((instant) => offsetAt(offsets, instant))).toEqual(
    probes.map(oracleFor(timeZone)),
  );
});

it('knows that Vancouver stopped changing its clocks in 2026', () => {
  const offsets = offsetsBetween('America/Vancouver', Date.UTC(2026, 9), Date.UTC(2027, 9));
  expect(toIso(toInstant(offsets, '2027-01-12', '06:30'))).toBe('2027-01-12T13:30:00.000Z');
});

it('takes every zone that a phone can name', () => {
  const zones = [...Intl.supportedValuesOf('timeZone'), 'Asia/Kolkata', 'Etc/GMT+9', 'GMT'];
  expect(zones.map((zone) => checkZone(zone, 'timeZone'))).toEqual(zones);
});

it('still keeps time for a stored name that IANA has dropped', () => {
  const july = Date.parse('2027-07-01');
  expect(offsetsBetween('US/Pacific-New', july, july)).toMatchObject([{ minutes: -420 }]);
  expect(offsetsBetween('Systemv/PST8', july, july)).toMatchObject([{ minutes: -480 }]);
});
