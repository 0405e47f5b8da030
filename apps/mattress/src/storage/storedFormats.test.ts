import { cpSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

import { expect, it } from 'vitest';

import { Controller } from '../controller/Controller';
import { scratchFolder } from '../testing/scratchFolder';
import { folderMemory, folderRecordings } from './folder';

/** Each is a controller's folder, copied while its Monday 06:30 alarm rang with no network. */
const KEPT = join(import.meta.dirname, '../testing/formats');

it.each(readdirSync(KEPT))('the kept %s keeps its ring, plan, events and night', (name) => {
  const folder = scratchFolder();
  cpSync(join(KEPT, name), folder, { recursive: true });
  let now = Date.parse('2027-01-11T06:30:20+09:00');
  const controller = new Controller({ clock: () => now, store: folderMemory(folder) });
  controller.tick();
  expect(controller.state.ringing).toBe(true);

  now = Date.parse('2027-01-12T06:30:00+09:00');
  expect(controller.beginSync().request.events).toMatchObject([
    { kind: 'rang', at: '2027-01-10T21:30:00.000Z' },
    { kind: 'rang', at: '2027-01-11T21:30:00.000Z' },
  ]);
  const recordings = folderRecordings(folder);
  const unsent = recordings.list('unsent').map((key) => JSON.parse(recordings.readUnsent(key)));
  expect(unsent).toMatchObject([{ stages: 'aallddll' }]);
});
