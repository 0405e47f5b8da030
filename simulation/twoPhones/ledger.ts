import assert from 'node:assert/strict';

import { findRefusal, isSpent, shiftDate } from '@smart-mattress/domain';
import { expect } from 'vitest';

import { inTokyo, wallTimesOf } from './wallTimesOf';

interface Edit {
  phone: string;
  id: string;
  /** The stored version that the sleeper had before them. */
  saw: string | undefined;
  wasShownRefused: boolean;
}

const FIRST_MARK = '2030-01-01';

/** A far-off skip date marks each edit, so that it can be followed into the server. */
export const markOf = (schedule: any): string => schedule?.skipDates.at(-1);

export const withMark = (fields: any, mark: string) => ({
  ...fields,
  skipDates: [...fields.skipDates.filter((date: string) => date < FIRST_MARK), mark],
});

/** A schedule that reads as synced must be one that the mattress will run as it is saved. */
export function expectSyncedToBeTrue({ schedules, held }: any, now: number) {
  const runsOf = (schedule: any) =>
    wallTimesOf(schedule)
      .filter((time) => time > inTokyo(now))
      .map((time) => `${time} ${schedule.type} ${schedule.level} ${schedule.wakeWindowMin}`)
      .join();
  for (const schedule of schedules.filter(({ syncState }) => syncState === 'synced')) {
    const copy = held.find(({ id }) => id === schedule.id);
    assert.equal(runsOf(copy), runsOf(schedule));
  }
}

/** Every edit that a phone confirmed, against every version that the server ever stored. */
export function createLedger() {
  const edits = new Map<string, Edit>();
  const versions = new Map<string, string[]>();
  const deleted = new Set<string>();
  const gone = new Set<string>();
  let lastStored: any[] = [];

  return {
    nextMark: () => shiftDate(FIRST_MARK, edits.size),
    noteEdit: (mark: string, edit: Omit<Edit, 'wasShownRefused'>) =>
      edits.set(mark, { ...edit, wasShownRefused: false }),
    noteDelete: (id: string) => deleted.add(id),
    noteShownRefused: (mark: string) => (edits.get(mark)!.wasShownRefused = true),

    noteStored(schedules: any[], utcOffsets: any, now: number) {
      for (const schedule of schedules) {
        const [{ id }, mark] = [schedule, markOf(schedule)];
        assert(!findRefusal(schedule, schedules, utcOffsets, now), 'a rule is broken');
        assert(!gone.has(id), 'a deleted schedule came back');
        const history = versions.get(id) ?? [];
        const replaced = history.at(-1);
        if (replaced === mark) continue;
        const edit = edits.get(mark)!;
        expect(edit.id, 'an edit made a second schedule').toBe(id);
        expect(history, 'an edit was applied twice').not.toContain(mark);
        if (replaced && replaced !== edit.saw) {
          const isOwnEarlier = edits.get(replaced)!.phone === edit.phone && replaced < mark;
          expect(isOwnEarlier, 'an edit replaced one that its author never saw').toBe(true);
        }
        versions.set(id, [...history, mark]);
      }
      for (const id of versions.keys()) if (!schedules.some((s) => s.id === id)) gone.add(id);
      // A new one-off may take the place of a spent one.
      for (const old of lastStored) {
        if (gone.has(old.id) && old.onceOn && isSpent(old, utcOffsets, now)) deleted.add(old.id);
      }
      lastStored = schedules;
    },

    verify(schedules: any[]) {
      expect(schedules.filter(({ id }) => deleted.has(id))).toEqual([]);
      expect([...gone].filter((id) => !deleted.has(id))).toEqual([]);
      const all = [...edits];
      const lost = all.filter(
        ([mark, { id, phone, wasShownRefused }]) =>
          !versions.get(id)?.includes(mark) &&
          !wasShownRefused &&
          !deleted.has(id) &&
          !all.some(([later, next]) => later > mark && next.id === id && next.phone === phone),
      );
      expect(lost, 'edits neither stored nor shown as refused').toEqual([]);
      const stored = [...versions.values()].flat().length;
      return { stored, refused: all.filter(([, edit]) => edit.wasShownRefused).length };
    },
  };
}

export type Ledger = ReturnType<typeof createLedger>;
