import { copyFileSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, it, onTestFinished } from 'vitest';

import { callerOf } from '../testing/client';
import { settledComments } from '../testing/comments';
import { scratchFolder } from '../testing/scratch';
import { startTestServer } from '../testing/server';
import { KEPT_FORMATS } from '../testing/storedFormats';

const database = scratchFolder()('comments.db');

it("keeps an earlier release's comments until their language or their facts change", async () => {
  copyFileSync(join(KEPT_FORMATS, 'format-2.db'), database);
  const { token } = JSON.parse(readFileSync(join(KEPT_FORMATS, 'format-2.json'), 'utf8'));
  const { url, close } = await startTestServer({ database });
  onTestFinished(close);
  const member = callerOf(url, token);
  const stored = await settledComments(member);
  expect(stored.at(-1).text).toMatch(/^10分ですんなり寝つけました。.*よいリズムが続きそうです。$/);

  await member.ok('PATCH', '/account', { locale: 'en' });
  expect((await settledComments(member)).at(-1).text).toContain('7 h 12 min');
  await member.ok('PATCH', '/account', { locale: 'ja' });
  expect(await settledComments(member)).toEqual(stored);

  await member.ok('POST', '/checkins', { date: '2027-01-10', rating: 1 });
  expect(await settledComments(member)).toMatchObject([
    { text: expect.stringContaining('5段階の1') },
    stored.at(-1),
  ]);
});
