import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { expect, it } from 'vitest';

import { scratchFolder } from '../testing/scratchFolder';
import { writeWithSpareRoom } from './writeWithSpareRoom';

it('lends its room to each write on a full disk, and takes it back', () => {
  const spare = join(scratchFolder(), 'spare-room');
  const written: number[] = [];
  writeWithSpareRoom(spare, () => written.push(0));
  for (const round of [1, 2]) {
    expect(existsSync(spare)).toBe(true);
    writeWithSpareRoom(spare, () => {
      if (existsSync(spare)) throw Object.assign(new Error('Full'), { code: 'ENOSPC' });
      written.push(round);
    });
  }
  expect(written).toEqual([0, 1, 2]);
});
