import { DAY_MS, HOUR_MS, MINUTE_MS } from '@smart-mattress/domain';
import { describe, expect, it, onTestFinished } from 'vitest';

import { AT_REST, callerOf, link, outcomeOf, PASSWORD } from '../testing/client';
import { settledComments } from '../testing/comments';
import { dumpOf, inspect } from '../testing/database';
import { addHousehold } from '../testing/household';
import { parked } from '../testing/polls';
import { alarm, night } from '../testing/samples';
import { scratchFolder } from '../testing/scratch';
import { shareTestServer, startTestServer, type TestServer } from '../testing/server';
import { OWNER_COLUMNS } from './queries';

const scratch = scratchFolder();
const server = shareTestServer();
const pathOf = ({ email }: { email: string }) => `/admin/members/${email}`;
const ask = async (method: string, path: string, body?: object) =>
  outcomeOf(await server.backOffice.call(method, path, body));

/** A member with a row in every table that can hold a member's. */
async function addThoroughMember(on: TestServer) {
  const { member, mattress } = await addHousehold(on);
  await member.ok('PUT', '/push-token', { token: 'push-token', platform: 'ios' });
  await member.ok('POST', '/checkins', { date: '2027-01-10', rating: 4 });
  const [{ sessionId }] = (await member.read('/points')).entries;
  await member.ok('PUT', `/sessions/${sessionId}/correction`, { excluded: true });
  await mattress.upload(night('2027-01-10T23:00:00+09:00'));
  await settledComments(member);
  on.clock.set('2027-01-12T20:30:00+09:00');
  await mattress.report();
  await member.ok('PUT', '/schedules/wake', alarm('06:30'));
  // A nap's comment job waits until its night is over.
  await mattress.upload(night('2027-01-12T18:30:00+09:00', { inBed: 90, asleep: 80, deep: 20 }));
  return { member, mattress };
}

it('answers 404 for an email that has no member, and makes none', async () => {
  const path = '/admin/members/nobody@example.com';
  const outcomes = [
    await ask('PATCH', path, {}),
    await ask('GET', path),
    await ask('GET', `${path}/export`),
    await ask('DELETE', path),
  ];
  expect(outcomes).toEqual(Array(4).fill('404 not_found'));
});

describe("a member's details", () => {
  it('show why an alarm did not ring, for 90 days, and no sleep data', async () => {
    const { member, mattress } = await server.addSleeper();
    await mattress.upload(night('2027-01-10T23:00:00+09:00'));
    server.clock.advance(MINUTE_MS / 2);
    await mattress.report();
    server.clock.advance(HOUR_MS);
    await member.ok('POST', '/schedules', alarm('06:30', { id: 'wake' }));
    server.clock.advance(DAY_MS);
    const timeline = (until: string | null) => [
      { kind: 'run', at: '2027-01-11T21:30:00.000Z', outcome: 'notReceived' },
      { kind: 'scheduleSaved', schedule: { time: '06:30' } },
      { kind: 'offline', at: '2027-01-11T00:00:30.000Z', until },
      { kind: 'linked', serial: mattress.serial },
    ];
    expect((await server.backOffice.read(pathOf(member))).timeline).toMatchObject(timeline(null));

    await mattress.report({ state: { ...AT_REST, occupied: true } });
    const details = await server.backOffice.read(pathOf(member));
    expect(details).toMatchObject({
      account: { id: member.id },
      device: { serial: mattress.serial, online: true },
      schedules: [{ id: 'wake', syncState: 'pending' }],
      held: [],
      balance: 45,
      timeline: timeline('2027-01-12T01:00:30.000Z'),
    });
    expect(JSON.stringify(details)).not.toMatch(/occupied|asleep|score|inBed/i);

    await member.ok('DELETE', '/device');
    server.clock.advance(91 * DAY_MS);
    expect(await server.backOffice.read(pathOf(member))).toMatchObject({
      device: null,
      schedules: [],
      held: [],
      timeline: [],
    });
  });
});

it('changes an email, unless another member has it', async () => {
  const [member, other] = [await server.addMember(), await server.addMember()];
  expect(await ask('PATCH', pathOf(member), { email: other.email })).toBe('409 already_registered');
  await server.backOffice.ok('PATCH', pathOf(member), { email: ' Ｎew@Example.com' });
  const signIn = (email: string) =>
    server.stranger.call('POST', '/auth/login', { email, password: PASSWORD });
  expect((await signIn('new@example.com')).body.account.id).toBe(member.id);
  expect((await signIn(member.email)).status).toBe(401);
  expect((await member.read('/account')).email).toBe('new@example.com');
});

it("exports every table of a member's, with no secret and nothing of another's", async () => {
  const other = await addHousehold(server);
  const { member, mattress } = await addThoroughMember(server);
  const { tables } = await server.backOffice.read(`${pathOf(member)}/export`);
  expect(
    Object.keys(tables).filter((table) => tables[table].length === 0),
    'addThoroughMember must fill these',
  ).toEqual([]);
  expect(tables.recordings).toContainEqual(
    expect.objectContaining(night('2027-01-10T14:00:00.000Z')),
  );
  const text = JSON.stringify(tables);
  expect(text).not.toMatch(/hash|argon2|push-token/i);
  for (const secret of [member.token, mattress.token, other.member.id, other.mattress.serial])
    expect(text).not.toContain(secret);
});

it("erases every row of a member's and no other, and frees the mattress", async () => {
  const own = await startTestServer({ sqliteFile: scratch('erasure.db') });
  onTestFinished(own.close);
  await settledComments((await addHousehold(own)).member);
  const before = await inspect(own.database, dumpOf);
  expect(Object.keys(before).sort()).toEqual(Object.keys(OWNER_COLUMNS).sort());

  const { member, mattress } = await addThoroughMember(own);
  const { cursor } = await member.read('/changes');
  const poll = await parked(() => member.call('GET', `/changes?cursor=${cursor}&wait=25`));
  await own.backOffice.ok('DELETE', pathOf(member));
  expect(outcomeOf(await poll.answer)).toBe('401 unauthenticated');

  const after = await inspect(own.database, dumpOf);
  const [freed] = after.mattresses.splice(
    after.mattresses.findIndex((row) => row.includes(mattress.serial)),
    1,
  );
  expect(after).toEqual(before);
  for (const trace of [member.id, mattress.held.linkId, '寝室', 'Seoul', '06:30'])
    expect(freed).not.toContain(trace);

  expect((await mattress.report()).plan).toMatchObject({ linkId: null, schedules: [] });
  await link(await own.addMember(), mattress);
  expect((await mattress.upload(night('2027-01-10T23:00:00+09:00'))).outcome).toBe('ownerless');
});

describe('a controller', () => {
  it('is replaced with its owner, name, zone, away range and schedules', async () => {
    const { member, mattress: old } = await addHousehold(server);
    const [replacement, taken] = [await server.addMattress(), (await server.addSleeper()).mattress];
    const replace = (from: string, serial: string) =>
      ask('POST', `/admin/mattresses/${from}/replace`, { serial });
    expect([
      await replace(old.serial, 'NOSUCHSERIAL'),
      await replace(old.serial, taken.serial),
      await replace(old.serial, replacement.serial),
      await replace(old.serial, replacement.serial),
    ]).toEqual(['404 not_found', '409 already_linked', '204', '409 not_linked']);

    const { timeZone, away, schedules } = old.held;
    expect(await member.read('/device')).toMatchObject({
      serial: replacement.serial,
      name: '寝室',
      timeZone,
      away,
    });
    expect((await member.read('/schedules')).schedules).toMatchObject([
      { syncState: 'pending' },
      { syncState: 'pending' },
    ]);
    expect((await replacement.report()).plan).toMatchObject({ timeZone, away, schedules });
    expect((await old.report()).plan).toMatchObject({ linkId: null, schedules: [] });
  });

  it('does not have its replacement ring late for what fell due while it was in touch', async () => {
    const { mattress: old } = await server.addSleeper();
    const lastContact = server.clock.now();
    server.clock.advance(10 * MINUTE_MS);
    const { serial, report } = await server.addMattress();
    await server.backOffice.ok('POST', `/admin/mattresses/${old.serial}/replace`, { serial });
    expect(Date.parse((await report()).plan.settingsSavedAt)).toBe(lastContact);
  });

  it("is given back a secret that it has, but not another's", async () => {
    const [mattress, other] = [await server.addMattress(), await server.addMattress()];
    const path = `/admin/mattresses/${mattress.serial}/secret`;
    const { secret } = await server.backOffice.ok('POST', path);
    expect(await ask('PUT', path, { secret: other.token })).toBe('409 already_registered');
    expect(await ask('POST', '/admin/mattresses', { serial: 'BBBBBBBBBBBB', secret })).toBe(
      '409 already_registered',
    );
    await server.backOffice.ok('PUT', path, { secret: mattress.token });
    await mattress.report();
    expect((await callerOf(server.url, secret).call('POST', '/controller/sync', {})).status).toBe(
      401,
    );
  });
});
