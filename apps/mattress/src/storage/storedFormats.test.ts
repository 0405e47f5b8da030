import { cpSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { toIso } from '@smart-mattress/domain';
import { expect, it } from 'vitest';

import { Bench, heater, jan } from '../testing/bench';
import { scratchFolder } from '../testing/scratchFolder';
import { folderMemory, folderRecordings } from './folder';
import { storedMemory } from './storedMemory';

/** Each is a controller's folder, copied while its Monday 06:30 alarm rang with no network. */
const KEPT = join(import.meta.dirname, '../testing/formats');

it.each(readdirSync(KEPT))('the kept %s keeps its ring, plan, events and night', (name) => {
  const folder = scratchFolder();
  cpSync(join(KEPT, name), folder, { recursive: true });
  const bench = new Bench(jan('11 06:30:20'), {}, folderMemory(folder));
  expect(bench.state).toMatchObject({ ringing: true, alarm: { scheduleId: 'wake', strength: 2 } });

  expect(bench.runTo(jan('11 12:00')).powerCutUntil(jan('12 06:30')).events).toMatchObject([
    { id: '93f18f356e9fbf1744228a367cc1a5ce', at: toIso(jan('11 06:30')), ending: 'unanswered' },
    { kind: 'rang', at: toIso(jan('12 06:30')) },
  ]);
  const recordings = folderRecordings(folder);
  const unsent = recordings.list('unsent').map((key) => JSON.parse(recordings.readUnsent(key)));
  expect(unsent).toMatchObject([{ stages: 'aallddll' }]);
});

it('format 1 keeps a snooze, heat, motion, levels, a miss, and what has already rung', () => {
  const old = JSON.parse(readFileSync(join(KEPT, 'format-1/memory.json'), 'utf8'));
  const [wake] = old.plan.schedules;
  const memory = storedMemory.parse({
    ...old,
    plan: { ...old.plan, schedules: [wake, { ...wake, id: 'b', time: '06:32' }, heater('07:01')] },
    started: [
      ...old.started,
      `alarm b@${jan('11 06:32')}`,
      `heater heater-07:01@${jan('11 07:01')}`,
    ],
    rings: [{ ...old.rings[0], from: jan('11 06:40') }],
    timers: [{ scheduleId: 'heater-07:01', at: jan('11 07:01'), level: 2 }],
    heaterLevel: 3,
    manualHeatEndsAt: jan('11 06:50'),
    motion: { program: 'relax', endsAt: jan('11 06:45') },
    intensity: 4,
    events: [{ id: 'miss', scheduleId: 'wake', kind: 'missed', at: toIso(jan('05 06:30')) }],
  });
  const bench = new Bench(jan('11 06:33'), {}, { load: () => memory, save() {} });
  expect(bench.state).toMatchObject({
    ringing: false,
    snoozedUntil: toIso(jan('11 06:40')),
    heaterLevel: 3,
    heatEndsAt: toIso(jan('11 07:01')),
    motionEndsAt: toIso(jan('11 06:45')),
    intensity: 4,
  });
  expect(bench.events).toMatchObject([{ id: 'miss', kind: 'missed' }]);
});
