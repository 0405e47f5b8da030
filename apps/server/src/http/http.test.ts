import { once } from 'node:events';
import { mkdirSync, writeFileSync } from 'node:fs';
import { connect } from 'node:net';

import { pino } from 'pino';
import { describe, expect, it } from 'vitest';

import { ADMIN_TOKEN, callerOf, link, outcomeOf, PASSWORD } from '../testing/client';
import { dumpOf, inspect } from '../testing/database';
import { alarm, night } from '../testing/samples';
import { scratchFolder } from '../testing/scratch';
import { shareTestServer, startTestServer } from '../testing/server';

const scratch = scratchFolder();
const BUNDLE = `entry-${'0a'.repeat(16)}.js`;
mkdirSync(scratch('web'));
writeFileSync(scratch('web/index.html'), '<title>preview</title>');
writeFileSync(scratch(`web/${BUNDLE}`), 'void 0;'.repeat(5000));
writeFileSync(scratch('private.txt'), 'private');

const log: string[] = [];
const server = shareTestServer({
  sqliteFile: scratch('http.db'),
  previewDir: scratch('web'),
  logger: pino({ level: 'trace' }, { write: (line) => void log.push(line) }),
});

describe('a bad request', () => {
  const JSON_TYPE = { 'content-type': 'application/json' };
  it.each<[string, string, RequestInit, string]>([
    ['broken JSON', '/auth/login', { body: '{', headers: JSON_TYPE }, '400 invalid_request'],
    [
      'a prototype key',
      '/auth/login',
      { body: '{"__proto__":{}}', headers: JSON_TYPE },
      '400 invalid_request',
    ],
    [
      'deep nesting',
      '/auth/login',
      { body: '['.repeat(100_000) + ']'.repeat(100_000), headers: JSON_TYPE },
      '400 invalid_request',
    ],
    ['no body', '/auth/login', {}, '400 invalid_request'],
    ['another content type', '/auth/login', { body: 'email=a' }, '400 invalid_request'],
    [
      'a body over 256 KB',
      '/auth/login',
      { body: ' '.repeat(256 * 1024 + 1), headers: JSON_TYPE },
      '413 too_large',
    ],
    [
      'oversized headers',
      '/auth/login',
      { headers: { padding: 'x'.repeat(20_000) } },
      '400 invalid_request',
    ],
    ['a broken escape', '/admin/mattresses/%zz/release', {}, '400 invalid_request'],
    ['an unknown route', '/nowhere', {}, '404 not_found'],
  ])('with %s gets a code', async (_, path, init, outcome) => {
    const response = await fetch(server.url + path, { method: 'POST', ...init });
    expect(
      outcomeOf({
        status: response.status,
        body: await response.json(),
        headers: response.headers,
      }),
    ).toBe(outcome);
  });

  it('is told which field is wrong', async () => {
    const { member, mattress } = await server.addSleeper();
    expect((await member.call('POST', '/schedules', alarm('24:00'))).body.message).toMatch(
      /^time: /,
    );
    expect(
      (await member.call('POST', '/schedules', alarm('06:30', { days: [7] }))).body.message,
    ).toMatch(/^days\.0: /);
    expect((await member.call('GET', '/points?cursor=x')).body.message).toMatch(/^cursor: /);
    const uneven = { ...night('2027-01-05T23:00:00Z'), movement: [1] };
    expect((await mattress.call('POST', '/controller/recordings', uneven)).body.message).toMatch(
      /^movement: /,
    );
  });
});

it('takes a request with no body, whatever its content type', async () => {
  const { token } = await server.addMember();
  const member = callerOf(server.url, token, {
    'content-type': 'application/x-www-form-urlencoded',
  });
  await member.ok('POST', '/auth/logout');
  expect(outcomeOf(await member.call('GET', '/account'))).toBe('401 unauthenticated');
});

it('closes although a connection has never sent a request', async () => {
  const own = await startTestServer();
  const accepted = once(own.app.server, 'connection');
  const socket = connect(Number(new URL(own.url).port), '127.0.0.1').resume();
  await accepted;
  await Promise.all([own.close(), once(socket, 'close')]);
  expect(socket.destroyed).toBe(true);
});

describe('answers', () => {
  it.each(['/health', '/account', '/nowhere'])(
    'from %s carry the security headers',
    async (path) => {
      expect(Object.fromEntries((await server.stranger.call('GET', path)).headers)).toMatchObject({
        'cache-control': 'no-store',
        'content-security-policy': expect.stringContaining("default-src 'none'"),
        'strict-transport-security': expect.stringContaining('max-age='),
        'x-content-type-options': 'nosniff',
      });
    },
  );
});

describe('the preview', () => {
  it.each(['/', '/app', '/app/report/2027-01-10'])(
    'opens at %s, with no inline or foreign script allowed',
    async (path) => {
      const response = await fetch(server.url + path);
      expect(await response.text()).toBe('<title>preview</title>');
      expect(response.headers.get('cache-control')).toBe('no-cache');
      expect(response.headers.get('content-security-policy')).toContain(
        "script-src 'self' 'wasm-unsafe-eval';",
      );
    },
  );

  it('sends hashed files compressed, to be kept for good', async () => {
    const response = await fetch(`${server.url}/app/${BUNDLE}`);
    expect(await response.text()).toHaveLength(35_000);
    expect(response.headers.get('content-encoding')).toMatch(/^(br|gzip)$/);
    expect(response.headers.get('cache-control')).toContain('immutable');
  });

  it.each([`missing-${BUNDLE}`, '..%2Fprivate.txt', '%00.js'])(
    'refuses %s, and lets no cache keep that',
    async (name) => {
      const { status, headers } = await server.stranger.call('GET', `/app/${name}`);
      expect([400, 404]).toContain(status);
      expect(headers.get('cache-control')).toBe('no-store');
    },
  );
});

describe('secrets', () => {
  it('reach neither the database nor the log, which holds no sleep data even of a failure', async () => {
    const [member, mattress] = [await server.addMember(), await server.addMattress()];
    await link(member, mattress);
    const recording = night('2027-01-05T23:00:00+09:00');
    await mattress.upload(recording);
    await member.read('/sessions?from=2027-01-05&to=2027-01-05');
    const secrets = [PASSWORD, ADMIN_TOKEN, member.token, mattress.token];
    await inspect(server.database, async (db) => {
      const stored = JSON.stringify(await dumpOf(db));
      expect(stored).toContain('$argon2id$');
      expect(secrets.filter((secret) => stored.includes(secret!))).toEqual([]);
      // Makes the next upload fail on a row that PostgreSQL quotes in its error.
      await db.schema
        .createIndex('trap')
        .on('recordings')
        .columns(['mattressId', 'stages'])
        .unique()
        .execute();
    });
    const failed = await mattress.call(
      'POST',
      '/controller/recordings',
      night('2027-01-06T23:00:00+09:00'),
    );
    expect(outcomeOf(failed)).toBe('500 internal');

    const logged = log.join('');
    expect(logged).toContain('request failed');
    expect(
      [...secrets, member.email, '2027-01-05', 'dddddddd'].filter((text) => logged.includes(text!)),
    ).toEqual([]);
  });
});
