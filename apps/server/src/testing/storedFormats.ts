import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { backUp } from '../db/backup';
import { MIGRATIONS } from '../db/migrations';
import { addHousehold, readHousehold } from './household';
import { startTestServer } from './server';

export const KEPT_FORMATS = join(import.meta.dirname, 'formats');

/** Writes NAME.db, and NAME.json with its tokens and what the server answered from it. */
export async function writeStoredFormat(folder: string) {
  const scratch = mkdtempSync(join(tmpdir(), 'smart-mattress-'));
  const scratchFile = join(scratch, 'live.db');
  const migrations = Object.keys(MIGRATIONS);
  const name = join(folder, `format-${migrations.length}`);
  const server = await startTestServer({ database: scratchFile });
  try {
    const { member, mattress } = await addHousehold(server);
    const answers = await readHousehold(member);
    mkdirSync(folder, { recursive: true });
    backUp(scratchFile, `${name}.db`);
    writeFileSync(
      `${name}.json`,
      JSON.stringify({
        migrations,
        email: member.email,
        token: member.token,
        secret: mattress.token,
        answers,
      }),
    );
  } finally {
    await server.close();
    rmSync(scratch, { recursive: true });
  }
}
