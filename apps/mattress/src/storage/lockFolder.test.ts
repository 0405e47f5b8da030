import { mkdirSync, utimesSync } from 'node:fs';
import { join } from 'node:path';

import { expect, it, vi } from 'vitest';

import { scratchFolder } from '../testing/scratchFolder';
import { isFolderLocked, lockFolder } from './lockFolder';

vi.mock('node:timers/promises', () => ({ setTimeout: async () => {} }));

it('takes over a dead lock that is dated decades ahead, as after the clock was lost', async () => {
  const folder = scratchFolder();
  mkdirSync(join(folder, 'running.lock'));
  utimesSync(join(folder, 'running.lock'), new Date('2099-01-01'), new Date('2099-01-01'));
  const unlock = await lockFolder(folder);
  await unlock();
  expect(await isFolderLocked(folder)).toBe(false);
});
