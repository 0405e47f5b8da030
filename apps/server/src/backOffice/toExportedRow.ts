import { toIso } from '@smart-mattress/domain';

const SECRET_COLUMN = /(hash|digest)$|^(token|key|claim|pairingCode)$/i;
const INSTANT_COLUMN = /(At|Until|From|To)$|^(at|since|until)$/;
const JSON_COLUMN =
  /^(change|correction|cycleBounds|item|payload|recorded|report|state|topics|utcOffsets)$/;

function toReadable(column: string, value: unknown): unknown {
  if (Buffer.isBuffer(value)) return [...value];
  if (typeof value === 'number' && INSTANT_COLUMN.test(column)) return toIso(value);
  return typeof value === 'string' && JSON_COLUMN.test(column) ? JSON.parse(value) : value;
}

/** A stored row as its member can read it, without hashes or secrets. */
export function toExportedRow(row: object): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(row)
      .filter(([column]) => !SECRET_COLUMN.test(column))
      .map(([column, value]) => [column, toReadable(column, value)]),
  );
}
