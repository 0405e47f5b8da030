import { mkdirSync, rmSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import lockfile from 'proper-lockfile';

import { DISK_FULL_CODES } from './writeWithSpareRoom';

const STALE_MS = 4000;
const UNWRITABLE_DISK = [...DISK_FULL_CODES, 'EROFS'];

function optionsFor(folder: string): { stale: number; lockfilePath: string } {
  return { stale: STALE_MS, lockfilePath: join(folder, 'running.lock') };
}

/**
 * After the clock has gone back, a dead controller's lock is dated in the future and would never
 * go stale. A running controller dates its lock afresh well within the wait.
 */
async function removeLockFromTheFuture(path: string): Promise<void> {
  const isAhead = (): boolean =>
    (statSync(path, { throwIfNoEntry: false })?.mtimeMs ?? 0) > Date.now() + STALE_MS / 2;
  if (!isAhead()) return;
  await sleep(STALE_MS);
  if (isAhead()) rmSync(path, { recursive: true, force: true });
}

/** Two controllers on one folder would each ring every alarm. Waits out a killed one's lock. */
export async function lockFolder(folder: string): Promise<() => Promise<void>> {
  mkdirSync(folder, { recursive: true });
  const options = optionsFor(folder);
  // Without a listener of ours, the library ends the process when a write passes a file size limit.
  process.on('SIGXFSZ', () => {});
  try {
    await removeLockFromTheFuture(options.lockfilePath);
    return await lockfile.lock(folder, {
      ...options,
      retries: { retries: 16, factor: 1, minTimeout: STALE_MS / 8 },
      // The lock goes stale whenever the computer sleeps, which is no reason to stop.
      onCompromised: () => {},
    });
  } catch (cause) {
    const { code = '' } = cause as NodeJS.ErrnoException;
    // Ringing matters more than the lock.
    if (UNWRITABLE_DISK.includes(code)) return async () => {};
    if (code !== 'ELOCKED') throw cause;
    throw new Error(`A mattress is already running from ${folder}. Quit it first.`, { cause });
  }
}

export function isFolderLocked(folder: string): Promise<boolean> {
  return lockfile.check(folder, optionsFor(folder));
}
