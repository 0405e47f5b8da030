import type { SessionSummary } from '@smart-mattress/contract';
import { isCorrected, sessionFiguresOf, sessionKindOf, toWallTime } from '@smart-mattress/domain';
import type { SessionKind } from '@smart-mattress/domain';
import { csvFormatRow } from 'd3-dsv';

import type { RatedNight } from '@/storage/nightReader';

/** Without it, Excel in Japan reads the file as Shift_JIS. */
const BYTE_ORDER_MARK = '\ufeff';
const FORMULA_START = /^[\s=+\-@＝＋－＠]/;

const COLUMNS = [
  'nightOf',
  'nightAsleepMin',
  'rating',
  'kind',
  'inBedAt',
  'outOfBedAt',
  'timeZone',
  'score',
  'points',
  'inBedMin',
  'asleepMin',
  'onsetMin',
  'deepMin',
  'lightMin',
  'awakeMin',
  'missingMin',
  'awakenings',
  'cycles',
  'corrected',
  'simulated',
] as const;
type Column = (typeof COLUMNS)[number];
type Cell = string | number | null | undefined;
type Row = Partial<Record<Column, Cell>>;
type Translate = (word: `csv.columns.${Column}` | `kinds.${SessionKind}`) => string;

function localTime(session: SessionSummary, instant: string): string {
  const { date, time } = toWallTime(session.utcOffsets, Date.parse(instant));
  return `${date} ${time}`;
}

/** What belongs to the whole night is on its first row only, so that a column's sum is right. */
function rowsOf({ nightOf, sessions, asleepMin, rating }: RatedNight, translate: Translate): Row[] {
  const [first, ...rest] = sessions.map((session) => ({
    ...session,
    ...sessionFiguresOf(session),
    kind: translate(`kinds.${sessionKindOf(session)}`),
    inBedAt: localTime(session, session.inBedAt),
    outOfBedAt: localTime(session, session.outOfBedAt),
    corrected: Number(isCorrected(session)),
    simulated: Number(session.simulated),
  }));
  const counts = sessions.some(({ correction }) => !correction?.excluded);
  return [{ ...first, nightOf, rating, nightAsleepMin: counts ? asleepMin : null }, ...rest];
}

function asText(cell: Cell): string {
  if (typeof cell !== 'string') return String(cell ?? '');
  return FORMULA_START.test(cell) ? `'${cell}` : cell;
}

export function nightsCsv(nights: readonly RatedNight[], translate: Translate): string {
  const headings = COLUMNS.map((column) => translate(`csv.columns.${column}`));
  const rows = nights
    .flatMap((night) => rowsOf(night, translate))
    .map((row) => COLUMNS.map((column) => row[column]));
  const lines = [headings, ...rows].map((row) => `${csvFormatRow(row.map(asText))}\r\n`);
  return BYTE_ORDER_MARK + lines.join('');
}
