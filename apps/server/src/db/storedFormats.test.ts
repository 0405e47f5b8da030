import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, it, onTestFinished } from 'vitest';

import { callerOf, PASSWORD } from '../testing/client';
import { createTestDatabase, dumpOf, inspect } from '../testing/database';
import { readHousehold } from '../testing/household';
import { loadStoredFormat } from '../testing/loadStoredFormat';
import { alarm, night } from '../testing/samples';
import { scratchFolder } from '../testing/scratch';
import { startTestServer } from '../testing/server';
import { KEPT_FORMATS, writeStoredFormat } from '../testing/storedFormats';

const scratch = scratchFolder();
const formatsIn = (folder: string) => readdirSync(folder).filter((name) => name.endsWith('.db'));

async function upgrade(file: string) {
  const { database, drop } = await createTestDatabase(scratch(`${crypto.randomUUID()}.db`));
  onTestFinished(drop);
  await loadStoredFormat(file, database);
  const server = await startTestServer({ database });
  onTestFinished(server.close);
  return { server, ...JSON.parse(readFileSync(file.replace(/db$/, 'json'), 'utf8')) };
}

async function expectToOpen(file: string) {
  const { server, email, token, secret, answers } = await upgrade(file);
  const member = callerOf(server.url, token);
  expect(await readHousehold(member)).toMatchObject(answers);

  await server.stranger.ok('POST', '/auth/login', { email, password: PASSWORD });
  await member.ok('PUT', '/schedules/wake', alarm('07:00', { revision: 2 }));
  await callerOf(server.url, secret).ok(
    'POST',
    '/controller/recordings',
    night('2027-01-10T23:00:00+09:00'),
  );
  expect((await member.read('/points')).balance).toBe(answers['/points'].balance + 45);
}

it("opens a fixture of today's format", async () => {
  await writeStoredFormat(scratch('today'));
  await expectToOpen(join(scratch('today'), formatsIn(scratch('today'))[0]));
});

it.each(formatsIn(KEPT_FORMATS))('opens the kept %s', (name) =>
  expectToOpen(join(KEPT_FORMATS, name)),
);

it('erases every row of a member from the first release', async () => {
  const { server, email } = await upgrade(join(KEPT_FORMATS, 'format-2.db'));
  await server.backOffice.ok('DELETE', `/admin/members/${email}`);
  const tables = Object.entries(await inspect(server.database, dumpOf));
  const filled = tables.filter(([, rows]) => rows.length > 0).map(([name]) => name);
  // Counts of attempts name nobody, and expire within the hour.
  expect(filled.sort()).toEqual(['failedAttempts', 'mattresses', 'migrations']);
});
