import { findRefusal, isSpent, shiftDate } from '@smart-mattress/domain';
import { expect } from 'vitest';

interface Edit {
  phone: string;
  id: string;
  /** The stored version that the sleeper had before them. */
  saw: string | undefined;
  wasShownRefused: boolean;
}

/** A far-off skip date marks each edit, so that it can be followed into the server. */
export const markOf = (schedule: any): string => schedule?.skipDates[0];

/** Every edit that a phone confirmed, against every version that the server ever stored. */
export function createLedger() {
  const edits = new Map<string, Edit>();
  const versions = new Map<string, string[]>();
  const deleted = new Set<string>();
  const gone = new Set<string>();
  let lastStored: any[] = [];

  return {
    nextMark: () => shiftDate('2030-01-01', edits.size),
    noteEdit: (mark: string, edit: Omit<Edit, 'wasShownRefused'>) =>
      edits.set(mark, { ...edit, wasShownRefused: false }),
    noteDelete: (id: string) => deleted.add(id),
    noteShownRefused: (mark: string) => (edits.get(mark)!.wasShownRefused = true),

    noteStored(schedules: any[], utcOffsets: any, now: number) {
      for (const schedule of schedules) {
        const [{ id }, mark] = [schedule, markOf(schedule)];
        expect(findRefusal(schedule, schedules, utcOffsets, now), 'a rule is broken').toBeNull();
        expect(gone.has(id), 'a deleted schedule came back').toBe(false);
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
