import { expect, test } from 'vitest';

import { dailyAlarm, inTokyo, TOKYO } from '../../testing/plans';
import { markUnsupported, scheduleItems } from './scheduleItems';

test('a revision that the mattress holds without its wake window is unsupported, not pending', () => {
  const saved = dailyAlarm('06:30', { wakeWindowMin: 20, revision: 2, syncState: 'pending' });
  const [item] = scheduleItems([saved], [], 'link');
  const stateWith = (held: object) =>
    markUnsupported(item, [{ ...saved, ...held }], TOKYO.utcOffsets, inTokyo('2027-01-11T21:00'))
      .state;
  expect(stateWith({ wakeWindowMin: 0 })).toBe('unsupported');
  expect(stateWith({ wakeWindowMin: 0, revision: 1 })).toBe('pending');
});
