import { earningOf, toNight } from '@smart-mattress/domain';
import type { Ledger, LocalDate, SessionKind, SleepSession } from '@smart-mattress/domain';

/** All that Savings needs of a night. It is stored beside the sessions, and is a twentieth their size. */
export type PackedEntry = [
  nightOf: LocalDate,
  isCorrected: boolean,
  points?: number,
  score?: number,
  kind?: SessionKind,
  replacedShorter?: boolean,
];

export type Entries = Omit<Ledger, 'balance'>;

export function packEntry(nightOf: LocalDate, sessions: readonly SleepSession[]): PackedEntry {
  const night = toNight(nightOf, sessions);
  const entry = earningOf(night);
  if (!entry) return [nightOf, night.isCorrected];
  return [nightOf, night.isCorrected, entry.points, entry.score, entry.kind, entry.replacedShorter];
}

export function unpackEntries(packed: readonly PackedEntry[]): Entries {
  const { entries, correctedEmptyNights }: Entries = { entries: [], correctedEmptyNights: [] };
  for (const [
    nightOf,
    isCorrected,
    points = 0,
    score = 0,
    kind,
    replacedShorter = false,
  ] of packed) {
    if (kind) entries.push({ nightOf, points, score, kind, isCorrected, replacedShorter });
    else if (isCorrected) correctedEmptyNights.push(nightOf);
  }
  return { entries, correctedEmptyNights };
}
