import { copyFileSync, existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, it, onTestFinished } from 'vitest';

import { callerOf, PASSWORD } from '../testing/client';
import { readHousehold } from '../testing/household';
import { alarm, night } from '../testing/samples';
import { scratchFolder } from '../testing/scratch';
import { startTestServer } from '../testing/server';
import { KEPT_FORMATS, writeStoredFormat } from '../testing/storedFormats';

const scratch = scratchFolder();
const formatsIn = (folder: string) =>
  readdirSync(folder)
    .filter((name) => name.endsWith('.db'))
    .map((name) => join(folder, name));

async function expectToOpen(file: string) {
  const { email, token, secret, answers } = JSON.parse(
    readFileSync(file.replace(/db$/, 'json'), 'utf8'),
  );
  const database = scratch(`${crypto.randomUUID()}.db`);
  copyFileSync(file, database);
  const server = await startTestServer({ database });
  onTestFinished(server.close);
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
  await expectToOpen(formatsIn(scratch('today'))[0]);
});

for (const file of existsSync(KEPT_FORMATS) ? formatsIn(KEPT_FORMATS) : []) {
  it(`opens the kept ${file.slice(KEPT_FORMATS.length + 1)}`, () => expectToOpen(file));
}
