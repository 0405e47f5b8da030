import { copyFileSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, it, onTestFinished } from 'vitest';

import { callerOf } from '../testing/client';
import { night, recordingOf, tokyo } from '../testing/samples';
import { scratchFolder } from '../testing/scratch';
import { startTestServer } from '../testing/server';
import { KEPT_FORMATS } from '../testing/storedFormats';

const scratch = scratchFolder();
const FIXTURE = join(KEPT_FORMATS, 'format-2-nights');

it("keeps an earlier release's nights until a recording or a correction touches them", async () => {
  const { token, secret, answers } = JSON.parse(readFileSync(`${FIXTURE}.json`, 'utf8'));
  copyFileSync(`${FIXTURE}.db`, scratch('old.db'));
  const server = await startTestServer({ database: scratch('old.db') });
  onTestFinished(server.close);
  const member = callerOf(server.url, token);
  const upload = (recording: object) =>
    callerOf(server.url, secret).ok('POST', '/controller/recordings', recording);
  const listSessions = async () =>
    (await member.read('/sessions?from=2027-01-01&to=2027-01-31&epochs=none')).sessions;
  /** Each session's day and minutes in bed. Also checks the balance against their points. */
  async function listNights() {
    const sessions = await listSessions();
    expect((await member.read('/points')).balance).toBe(
      sessions.reduce((sum, { points }) => sum + points, 0),
    );
    return sessions.map(({ nightOf, inBedMin }) => `${+nightOf.slice(8)}:${inBedMin}`).join(' ');
  }

  const old = await listSessions();
  expect(await listNights()).toBe('1:180 1:260 2:0 2:480 5:480 6:480 8:480 9:480');
  expect((await member.read('/points')).balance).toBe(answers['/points'].balance);

  await upload(night(tokyo('03T23:00')));
  await upload(night(tokyo('02T23:00')));
  await member.ok('DELETE', `/sessions/${old[0].id}/correction`);
  expect(await listSessions()).toEqual(expect.arrayContaining(old));

  const to = tokyo('02T06:50');
  expect(await member.ok('PUT', `/sessions/${old[1].id}/correction`, { to })).toMatchObject({
    id: old[0].id,
    inBedMin: 500,
  });
  await member.ok('PUT', `/sessions/${old[2].id}/correction`, { excluded: true });
  expect(await listNights()).toBe('1:500 2:480 3:480 5:480 6:480 8:480 9:480');

  // The later day sleep moves to the night of the earlier, which must move too or lose its points.
  await upload(recordingOf(tokyo('06T20:30'), 'a'));
  expect(await listNights()).toBe('1:500 2:480 3:480 4:480 5:480 8:480 9:480');
});
