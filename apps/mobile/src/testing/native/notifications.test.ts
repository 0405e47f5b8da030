import { expect, test } from 'vitest';

import { expoNotifications, system } from './notifications';

const schedule = (identifier: string, date: number) =>
  expoNotifications.scheduleNotificationAsync({
    identifier,
    content: { title: '', body: '', data: {} },
    trigger: { date },
  });

test('a request takes effect later, in place of an earlier one with its identifier', async () => {
  const requests = [schedule('a', 1), schedule('b', 2), schedule('a', 3)];
  await Promise.resolve();
  expect(system.scheduled).toEqual([]);
  await Promise.all(requests);
  expect(system.scheduled.map(({ trigger }) => trigger.date)).toEqual([2, 3]);
});
