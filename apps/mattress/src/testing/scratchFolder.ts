import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { onTestFinished } from 'vitest';

export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'mattress-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}
