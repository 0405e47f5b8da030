import type { SessionSummary } from '@smart-mattress/contract';
import { measureOf, toWallTime } from '@smart-mattress/domain';
import { csvFormatRow } from 'd3-dsv';

type Cell = string | number | null;

/** Without it, Excel in Japan reads the file as Shift_JIS. */
const BYTE_ORDER_MARK = '\ufeff';
const FORMULA_START = /^[\s=+\-@＝＋－＠]/;

function localTime(session: SessionSummary, instant: string): string {
  const { date, time } = toWallTime(session.utcOffsets, Date.parse(instant));
  return `${date} ${time}`;
}

function cellsOf(session: SessionSummary): Record<CsvColumn, Cell> {
  return {
    ...session,
    inBedAt: localTime(session, session.inBedAt),
    outOfBedAt: localTime(session, session.outOfBedAt),
    lightMin: measureOf(session, 'lightMin'),
    awakeMin: measureOf(session, 'awakeMin'),
    simulated: Number(session.simulated),
  };
}

const COLUMNS = [
  'nightOf',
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
  'simulated',
] as const;
type CsvColumn = (typeof COLUMNS)[number];

function asText(cell: Cell): string {
  if (typeof cell !== 'string') return String(cell ?? '');
  return FORMULA_START.test(cell) ? `'${cell}` : cell;
}

export function nightsCsv(
  sessions: readonly SessionSummary[],
  headingOf: (column: CsvColumn) => string,
): string {
  const rows = sessions.map(cellsOf).map((cells) => COLUMNS.map((column) => cells[column]));
  const lines = [COLUMNS.map(headingOf), ...rows].map(
    (row) => `${csvFormatRow(row.map(asText))}\r\n`,
  );
  return BYTE_ORDER_MARK + lines.join('');
}
