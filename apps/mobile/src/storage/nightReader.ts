import type { PackedSession, SessionSummary } from '@smart-mattress/contract';
import { epochAt, nightBefore, sliceRecording, toNight } from '@smart-mattress/domain';
import type { LocalDate, Night, Recording } from '@smart-mattress/domain';

import type { Connection } from './database';
import { packEntry, unpackEntries, type Entries, type PackedEntry } from './packedEntries';
import { applyCorrectionEdits, type UnsentNightEdits } from './unsentNightEdits';

/** What the phone's copy of the nights amounts to. Both dates are null when it has no session. */
interface NightsOverview {
  /** Where the copy stands in `GET /sessions/changes`. */
  cursor: string;
  /** The server's balance for exactly these nights, moved by the unsent corrections. */
  balance: number;
  oldestNight: LocalDate | null;
  newestNight: LocalDate | null;
}

export interface RatedNight extends Night<SessionSummary> {
  /** How the sleeper felt on the morning after. */
  rating: number | null;
}

/** `stages` and `movement` are those of the part kept. */
export interface SessionWithEpochs extends PackedSession {
  /** With what a trim cuts off. */
  recording: Recording;
}

/** All that it gives has the phone's unsent corrections and ratings laid over it. */
export interface NightReader {
  /** Undefined until the phone has had all of the server's nights once. */
  overview(): Promise<NightsOverview | undefined>;
  /** The nights that have a session or a rating, oldest first. Both dates are included. */
  range(from?: LocalDate, to?: LocalDate): Promise<RatedNight[]>;
  /** The ledger's entries, newest first. It reads no sessions, so it is quick for ten years. */
  entries(): Promise<Entries>;
  /** The last nights before `date` that have a session, newest first. */
  before(date: LocalDate, nightCount: number): Promise<Night<SessionSummary>[]>;
  /** Leaves out a session whose epochs were never saved, or that has grown since. */
  withEpochs(sessions: readonly SessionSummary[]): Promise<SessionWithEpochs[]>;
}

const FIRST_DATE = '0000-01-01';
export const LAST_DATE = '9999-12-31';

type Params = (string | number)[];

function sumPointsOf(sessions: SessionSummary[]): number {
  return sessions.reduce((sum, { points }) => sum + (points ?? 0), 0);
}

function addEpochs(session: SessionSummary, json: string): SessionWithEpochs {
  const inBedAt = Date.parse((session.recorded ?? session).inBedAt);
  const recording: Recording = { ...JSON.parse(json), inBedAt };
  const edgeAt = (instant: string): number => epochAt(recording, Date.parse(instant));
  const kept = sliceRecording(recording, edgeAt(session.inBedAt), edgeAt(session.outOfBedAt));
  return { ...session, recording, stages: kept.stages, movement: [...kept.movement] };
}

export function createNightReader(
  connection: Connection,
  accountId: string,
  { corrections, checkIns }: UnsentNightEdits,
): NightReader {
  async function selectStored(clause: string, ...params: Params): Promise<SessionSummary[][]> {
    const rows = await connection.getAllAsync<{ sessions: string }>(
      `SELECT sessions FROM nights WHERE account_id = ? ${clause}`,
      accountId,
      ...params,
    );
    return rows.map(({ sessions }) => JSON.parse(sessions));
  }

  async function selectCorrected(clause: string, ...params: Params): Promise<SessionSummary[][]> {
    const stored = await selectStored(clause, ...params);
    return stored.map((sessions) => applyCorrectionEdits(sessions, corrections));
  }

  /** As stored: the nights that have an unsent correction. */
  async function selectEdited(): Promise<SessionSummary[][]> {
    if (corrections.length === 0) return [];
    const dates = JSON.stringify(corrections.map(({ nightOf }) => nightOf));
    return selectStored('AND night_of IN (SELECT value FROM json_each(?))', dates);
  }

  async function sumUnsentPoints(): Promise<number> {
    const stored = await selectEdited();
    const corrected = stored.flatMap((sessions) => applyCorrectionEdits(sessions, corrections));
    return sumPointsOf(corrected) - sumPointsOf(stored.flat());
  }

  async function selectRatings(from: LocalDate, to: LocalDate): Promise<Map<LocalDate, number>> {
    const stored = await connection.getAllAsync<{ nightOf: LocalDate; rating: number }>(
      `SELECT night_of AS nightOf, rating FROM ratings
       WHERE account_id = ? AND night_of BETWEEN ? AND ?`,
      accountId,
      from,
      to,
    );
    const unsent = checkIns
      .map(({ date, rating }) => ({ nightOf: nightBefore(date), rating }))
      .filter(({ nightOf }) => nightOf >= from && nightOf <= to);
    return new Map([...stored, ...unsent].map(({ nightOf, rating }) => [nightOf, rating]));
  }

  return {
    async overview() {
      const [stored] = await connection.getAllAsync<NightsOverview>(
        `SELECT cursor, balance,
           (SELECT min(night_of) FROM nights WHERE account_id = ledgers.account_id) AS oldestNight,
           (SELECT max(night_of) FROM nights WHERE account_id = ledgers.account_id) AS newestNight
         FROM ledgers WHERE account_id = ?`,
        accountId,
      );
      return stored && { ...stored, balance: stored.balance + (await sumUnsentPoints()) };
    },

    async range(from = FIRST_DATE, to = LAST_DATE) {
      const [slept, ratings] = await Promise.all([
        selectCorrected('AND night_of BETWEEN ? AND ?', from, to),
        selectRatings(from, to),
      ]);
      const sessions = new Map(slept.map((night) => [night[0]!.nightOf, night]));
      return [...new Set([...sessions.keys(), ...ratings.keys()])].sort().map((date) => ({
        ...toNight(date, sessions.get(date) ?? []),
        rating: ratings.get(date) ?? null,
      }));
    },

    async entries() {
      // One text crosses to JavaScript far faster than a row for each night.
      const [stored] = await connection.getAllAsync<{ list: string | null }>(
        'SELECT group_concat(entry ORDER BY night_of DESC) AS list FROM nights WHERE account_id = ?',
        accountId,
      );
      const edited = new Map<LocalDate, PackedEntry>();
      for (const sessions of await selectEdited()) {
        const { nightOf } = sessions[0]!;
        edited.set(nightOf, packEntry(nightOf, applyCorrectionEdits(sessions, corrections)));
      }
      const packed: PackedEntry[] = JSON.parse(`[${stored?.list ?? ''}]`);
      return unpackEntries(packed.map((entry) => edited.get(entry[0]) ?? entry));
    },

    async before(date, nightCount) {
      const clause = 'AND night_of < ? ORDER BY night_of DESC LIMIT ?';
      const slept = await selectCorrected(clause, date, nightCount);
      return slept.map((sessions) => toNight(sessions[0]!.nightOf, sessions));
    },

    async withEpochs(sessions) {
      const rows = await connection.getAllAsync<{ id: string; digest: string; json: string }>(
        `SELECT session_id AS id, digest, json FROM epochs
         WHERE account_id = ? AND session_id IN (SELECT value FROM json_each(?))`,
        accountId,
        JSON.stringify(sessions.map(({ id }) => id)),
      );
      return sessions.flatMap((session) => {
        const whole = session.recorded ?? session;
        const row = rows.find(({ id, digest }) => id === session.id && digest === whole.digest);
        return row ? addEpochs(session, row.json) : [];
      });
    },
  };
}
