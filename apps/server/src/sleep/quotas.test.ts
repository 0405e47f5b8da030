import { DAY_MS, MINUTE_MS } from '@smart-mattress/domain';
import { describe, expect, it } from 'vitest';

import { outcomeOf, type Mattress } from '../testing/client';
import { inspect } from '../testing/database';
import { alarm, recordingOf } from '../testing/samples';
import { scratchFolder } from '../testing/scratch';
import { shareTestServer } from '../testing/server';

const server = shareTestServer({ sqliteFile: scratchFolder()('quotas.db') });
const DAY = Date.UTC(2027, 0, 5);
const upload = async (mattress: Mattress, minute: number, stages = 'l') =>
  outcomeOf(
    await mattress.call(
      'POST',
      '/controller/recordings',
      recordingOf(DAY + minute * MINUTE_MS, stages),
    ),
  );

describe('one controller', () => {
  it('stores 200 recordings of one day, and can still lengthen them', async () => {
    const { mattress } = await server.addSleeper();
    for (let minute = 0; minute < 200; minute++) expect(await upload(mattress, minute)).toBe('200');
    expect(await upload(mattress, 200)).toBe('400 invalid_request');
    expect(await upload(mattress, 199, 'lll')).toBe('200');
  });

  it('waits for the next day when its allowance is spent', async () => {
    const { mattress } = await server.addSleeper();
    await inspect(server.database, (db) =>
      db
        .updateTable('mattresses')
        .set({ recordingCount: 9999 })
        .where('serial', '=', mattress.serial)
        .execute(),
    );
    expect([
      await upload(mattress, 0),
      await upload(mattress, 0),
      await upload(mattress, 1),
    ]).toEqual(['200', '200', '429 too_many_attempts']);
    server.clock.advance(DAY_MS);
    expect(await upload(mattress, 1)).toBe('200');
  });

  it('keeps only its newest 5,000 events', async () => {
    const { member, mattress, device } = await server.addSleeper();
    await member.ok('POST', '/schedules', alarm('06:30', { id: 'wake' }));
    for (let first = 0; first < 5500; first += 500) {
      const events = Array.from({ length: 500 }, (_, index) => first + index).map((n) => ({
        id: `${n}`,
        scheduleId: 'wake',
        kind: 'rang',
        at: new Date(DAY + n).toISOString(),
      }));
      await mattress.report({ events });
    }
    const kept = await inspect(server.database, (db) =>
      db
        .selectFrom('scheduleEvents')
        .select('id')
        .where('linkId', '=', device.linkId)
        .orderBy('at')
        .execute(),
    );
    expect([kept.length, kept[0].id]).toEqual([5000, '500']);
  });
});
