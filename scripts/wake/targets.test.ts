import { ringsNow } from '@smart-mattress/domain';
import { expect, it } from 'vitest';
import { listMissedTargets } from './targets';

const nights: any[] = [{ stages: 'd'.repeat(540) + 'l'.repeat(50) + 'a' + 'l'.repeat(9) }];

it('passes a rule that waits for the stir', () => {
  expect(listMissedTargets(nights, ringsNow)).toEqual([]);
});

it('names each target that a rule misses', () => {
  expect(listMissedTargets(nights, () => true)).toEqual([
    'Stirring is 0.0%, under 50.0%.',
    'Sleep given up is 29.50 min, over 6.',
    'It rings near deep sleep more often than a fixed alarm.',
  ]);
});

it('does not pass on nights that are too short to try', () => {
  expect(listMissedTargets([{ stages: 'lll' } as any], ringsNow)).toHaveLength(1);
});
