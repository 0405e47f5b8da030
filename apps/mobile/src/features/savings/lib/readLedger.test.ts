import { sumPoints } from '@smart-mattress/domain';
import * as fc from 'fast-check';
import { expect, test, vi } from 'vitest';

import { openCacheDatabase } from '@/storage/cacheDatabase';
import { createNightCache } from '@/storage/nightCache';

import { day } from '../../../../../../packages/domain/src/testing/ledgers';
import { aSession } from '../../../../../../packages/domain/src/testing/sessions';
import { readLedger } from './readLedger';

vi.mock('expo-sqlite', () => import('@/testing/native/sqlite'));
vi.mock('@react-native-async-storage/async-storage', () => ({ default: {} }));

const NIGHTS = 800;
const unsent: any = { corrections: [], checkIns: [] };
const cache = createNightCache(await openCacheDatabase(() => undefined), 'saver', () => unsent);
const standard = { ...aSession('10T23:00'), score: 95, points: 45 };
const nights = Array.from({ length: NIGHTS }, (_, index) => ({
  nightOf: day(index),
  sessions: [{ ...standard, id: day(index), nightOf: day(index) }],
}));
await cache.applyChanges([{ nights: nights.reverse(), balance: 45 * NIGHTS, cursor: '' } as never]);

test('with unsent corrections, the entries make the balance', async () => {
  await fc.assert(
    fc.asyncProperty(fc.uniqueArray(fc.nat(NIGHTS - 1).map(day)), async (excluded) => {
      unsent.corrections = excluded.map((nightOf) => ({
        sessionId: nightOf,
        nightOf,
        correction: { excluded: true },
        kept: null,
      }));
      const { ledger } = (await cache.read(readLedger))!;
      expect([sumPoints(ledger.entries), ledger.balance]).toEqual(
        Array(2).fill(45 * (NIGHTS - excluded.length)),
      );
      expect(ledger.correctedEmptyNights).toEqual([...excluded].sort().reverse());
    }),
    { numRuns: 25 },
  );
});
