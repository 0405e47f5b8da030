import { rmSync, statSync, writeFileSync } from 'node:fs';

/** Several times the largest memory: a full plan and a 24-hour recording. */
const SPARE_BYTES = 2 ** 20;

export const DISK_FULL_CODES = ['ENOSPC', 'EDQUOT'];

function reserve(path: string): void {
  try {
    if (statSync(path, { throwIfNoEntry: false })?.size === SPARE_BYTES) return;
    writeFileSync(path, Buffer.alloc(SPARE_BYTES));
  } catch {
    // What fitted stays reserved, and the next write tries for the rest.
  }
}

/**
 * Keeps room on the disk in a file at `sparePath`, and lends it to `write` when the disk is full. An
 * alarm that could not be saved as stopped would ring again after a power cut.
 */
export function writeWithSpareRoom(sparePath: string, write: () => void): void {
  try {
    write();
  } catch (error) {
    if (!DISK_FULL_CODES.includes((error as NodeJS.ErrnoException).code ?? '')) throw error;
    rmSync(sparePath, { force: true });
    write();
  } finally {
    reserve(sparePath);
  }
}
