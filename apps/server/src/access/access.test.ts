import type { Access } from '@smart-mattress/contract';
import { describe, expect, it, onTestFinished } from 'vitest';

import { buildApp } from '../app';
import { openStore } from '../db/store';
import { callerOf, outcomeOf } from '../testing/client';
import { listOperations } from '../testing/openapi';
import { alarm, night } from '../testing/samples';
import { shareTestServer, startTestServer } from '../testing/server';

const server = shareTestServer();

/** Who may call what, stated apart from the routes. A new route needs its row. */
const RULES: Record<string, Access> = {
  'GET /health': 'public',
  'GET /openapi.json': 'public',
  'GET /maker-pages': 'public',
  'GET /time-zones': 'member',
  'POST /auth/login': 'public',
  'POST /auth/logout': 'signedIn',
  'GET /account': 'signedIn',
  'PATCH /account': 'member',
  'POST /devices/claim': 'member',
  'GET /device': 'signedIn',
  'PATCH /device': 'member',
  'DELETE /device': 'signedIn',
  'POST /device/commands': 'signedIn',
  'GET /device/commands/{id}': 'signedIn',
  'GET /schedules': 'member',
  'POST /schedules': 'member',
  'PUT /schedules/{id}': 'member',
  'DELETE /schedules/{id}': 'member',
  'GET /schedules/upcoming': 'member',
  'GET /history': 'member',
  'GET /schedules/history': 'member',
  'GET /sessions': 'member',
  'GET /sessions/changes': 'member',
  'PUT /sessions/{id}/correction': 'member',
  'DELETE /sessions/{id}/correction': 'member',
  'GET /points': 'member',
  'GET /savings': 'member',
  'PUT /savings/wishes/{id}': 'member',
  'DELETE /savings/wishes/{id}': 'member',
  'PATCH /savings/away': 'member',
  'POST /checkins': 'member',
  'GET /comments': 'member',
  'PUT /push-token': 'member',
  'DELETE /push-token': 'member',
  'POST /notifications/collect': 'member',
  'GET /changes': 'member',
  'POST /controller/sync': 'controller',
  'POST /controller/recordings': 'controller',
  'PUT /admin/members/{email}': 'backOffice',
  'PATCH /admin/members/{email}': 'backOffice',
  'GET /admin/members/{email}': 'backOffice',
  'GET /admin/members/{email}/export': 'backOffice',
  'DELETE /admin/members/{email}': 'backOffice',
  'PUT /admin/mattresses/{serial}/secret': 'backOffice',
  'POST /admin/mattresses/{serial}/replace': 'backOffice',
  'POST /admin/mattresses': 'backOffice',
  'POST /admin/mattresses/{serial}/secret': 'backOffice',
  'POST /admin/mattresses/{serial}/release': 'backOffice',
};

const IN = 'let in';
const OUT = '401 unauthenticated';
const NOBODY = {
  noToken: OUT,
  wrongToken: OUT,
  lapsed: OUT,
  member: OUT,
  controller: OUT,
  backOffice: OUT,
};
const EXPECTED: Record<Access, typeof NOBODY> = {
  public: { noToken: IN, wrongToken: IN, lapsed: IN, member: IN, controller: IN, backOffice: IN },
  signedIn: { ...NOBODY, lapsed: IN, member: IN },
  member: { ...NOBODY, lapsed: '403 membership_required', member: IN },
  controller: { ...NOBODY, controller: IN },
  backOffice: { ...NOBODY, backOffice: IN },
};

describe('access', () => {
  it('has a rule here for every route', async () => {
    const names = (await listOperations(server.stranger)).map(({ name }) => name);
    expect(names.sort()).toEqual(Object.keys(RULES).sort());
  });

  it('cannot be left undeclared', async () => {
    const store = await openStore(':memory:');
    const app = await buildApp({ ...store, now: server.clock.now }, {});
    onTestFinished(() => app.close().then(store.close));
    expect(() => app.get('/forgotten', async () => ({}))).toThrow('does not say who may call it');
  });

  it.each(Object.entries(RULES))('to %s is for %s', async (name, access) => {
    const [method, path] = name.split(' ');
    const callers = {
      noToken: server.stranger,
      wrongToken: callerOf(server.url, 'wrong'),
      lapsed: await server.addMember({ membershipActive: false }),
      member: await server.addMember(),
      controller: await server.addMattress(),
      backOffice: server.backOffice,
    };
    const outcomes = {};
    for (const [who, caller] of Object.entries(callers)) {
      const answer = await caller.call(method, path.replace(/{\w+}/g, 'x'));
      outcomes[who] = answer.status === 401 || answer.status === 403 ? outcomeOf(answer) : IN;
    }
    expect(outcomes).toEqual(EXPECTED[access]);
  });

  it("gives another member nothing of an owner's, and no way to change it", async () => {
    const { member: owner, mattress, device } = await server.addSleeper();
    const schedule = await owner.ok('POST', '/schedules', alarm('06:30'));
    const command = await owner.ok('POST', '/device/commands', { kind: 'stop' });
    await mattress.upload(night('2027-01-10T23:00:00+09:00'));
    await mattress.report({
      events: [{ id: 'e', scheduleId: schedule.id, kind: 'rang', at: '2027-01-10T21:30:00Z' }],
    });
    const [{ sessionId }] = (await owner.read('/points')).entries;
    const owned = [owner.id, owner.email, device.id, schedule.id, command.id, sessionId];
    const view = () =>
      Promise.all(['/account', '/device', '/schedules', '/points'].map(owner.read));
    const before = await view();

    for (const [name, access] of Object.entries(RULES)) {
      if (access !== 'member' && access !== 'signedIn') continue;
      const [method, path] = name.split(' ');
      const { member: other } = await server.addSleeper();
      const range = path.endsWith('upcoming')
        ? 'from=2027-01-01T00:00:00Z&to=2027-01-31T00:00:00Z'
        : 'from=2027-01-01&to=2027-01-31';
      const body = {
        ...alarm('07:00'),
        serial: mattress.serial,
        pairingCode: '000000',
        name: 'Mine',
        locale: 'en',
        kind: 'stop',
        ownerId: owner.id,
        deviceId: device.id,
      };
      for (const id of path.includes('{') ? [schedule.id, command.id, sessionId] : ['']) {
        const answer = await other.call(
          method,
          `${path.replace(/{\w+}/, id)}?${range}`,
          method === 'GET' ? undefined : body,
        );
        expect(
          owned.filter((secret) => JSON.stringify(answer.body).includes(secret)),
          name,
        ).toEqual([]);
      }
    }
    expect(await view()).toEqual(before);
  });

  it('to the back office is off without ADMIN_TOKEN', async () => {
    const closed = await startTestServer({ adminToken: '' });
    onTestFinished(closed.close);
    for (const caller of [closed.stranger, closed.backOffice]) {
      expect(outcomeOf(await caller.call('PUT', '/admin/members/a@example.com', {}))).toBe(
        '404 not_found',
      );
    }
  });
});
