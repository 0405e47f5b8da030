import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import lockfile from 'proper-lockfile';

const STALE_MS = 4000;

function optionsFor(folder: string): { stale: number; lockfilePath: string } {
  return { stale: STALE_MS, lockfilePath: join(folder, 'running.lock') };
}

/** Two controllers on one folder would each ring every alarm. Waits out a killed one's lock. */
export async function lockFolder(folder: string): Promise<() => Promise<void>> {
  mkdirSync(folder, { recursive: true });
  try {
    return await lockfile.lock(folder, {
      ...optionsFor(folder),
      retries: { retries: 12, factor: 1, minTimeout: STALE_MS / 8 },
      // The lock goes stale whenever the computer sleeps, which is no reason to stop.
      onCompromised: () => {},
    });
  } catch (cause) {
    if ((cause as NodeJS.ErrnoException).code !== 'ELOCKED') throw cause;
    throw new Error(`A mattress is already running from ${folder}. Quit it first.`, { cause });
  }
}

export function isFolderLocked(folder: string): Promise<boolean> {
  return lockfile.check(folder, optionsFor(folder));
}
