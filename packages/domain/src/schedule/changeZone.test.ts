import { expect, test } from 'vitest';

import { aSchedule, TOKYO } from '../testing/fixtures';
import { adaptToZone, findZoneRefusal } from './changeZone';
import type { IdentifiedSchedule } from './schedule';

const zoneOf = (minutes: number) => [{ ...TOKYO[0]!, minutes }];
const [BRISBANE, BANGKOK] = [zoneOf(600), zoneOf(420)];

function change(time: string, after: typeof TOKYO, ...schedules: IdentifiedSchedule[]) {
  const zones = { before: TOKYO, after, now: Date.parse(`2027-01-11T${time}+09:00`) };
  const adapted = schedules.map((schedule) => adaptToZone(schedule, zones));
  return { adapted, refusal: findZoneRefusal(adapted, zones) };
}

const once = aSchedule({ days: [], onceOn: '2027-01-11' });
const rota = aSchedule({ days: [], dates: ['2027-01-11', '2027-01-14'] });

test('a waiting one-off whose time has gone in the new zone runs at the next', () => {
  expect(change('06:00', BRISBANE, once)).toMatchObject({
    adapted: [{ onceOn: '2027-01-12', enabled: true }],
    refusal: null,
  });
});

test('the change is refused when that next time clashes', () => {
  const heater = aSchedule({ type: 'heater', time: '06:45', days: [2] });
  expect(change('06:00', BRISBANE, heater, once).refusal).toMatchObject({
    code: 'heater_overlaps_alarm',
    other: heater,
  });
});

test('the change is refused when it passes over a dated or moved run, unless that is skipped', () => {
  const moved = aSchedule({
    time: '09:00',
    moves: [{ date: '2027-01-11', to: '2027-01-11T06:30' }],
  });
  for (const schedule of [rota, moved]) {
    expect(change('06:00', BRISBANE, schedule).refusal).toMatchObject({
      code: 'zone_drops_run',
      date: '2027-01-11',
    });
    expect(
      change('06:00', BRISBANE, { ...schedule, skipDates: ['2027-01-11'] }).refusal,
    ).toBeNull();
  }
});

test('a date that has run does not run again in a zone that is behind', () => {
  expect(change('07:00', BANGKOK, once).adapted).toMatchObject([{ enabled: false }]);
  expect(change('07:00', BANGKOK, rota).adapted).toMatchObject([
    { enabled: true, dates: ['2027-01-14'] },
  ]);
});
