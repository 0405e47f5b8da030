import { ERROR_STATUS } from '@smart-mattress/contract';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { z } from 'zod';

import { PASSWORD } from '../testing/client';
import { dumpOf, inspect } from '../testing/database';
import { listOperations, valuesFor } from '../testing/openapi';
import { alarm, night } from '../testing/samples';
import { scratchFolder } from '../testing/scratch';
import { shareTestServer } from '../testing/server';

const server = shareTestServer({ sqliteFile: scratchFolder()('fuzz.db') });
const RUNS = Number(process.env.FUZZ_RUNS ?? 50);
/** What requests can write. Tables that background work fills would only add noise. */
const WATCHED = [
  'accounts',
  'tokens',
  'monthlyGoals',
  'mattresses',
  'links',
  'planChanges',
  'zoneChanges',
  'awayRanges',
  'markedAwayRanges',
  'wishes',
  'schedules',
  'deletedSchedules',
  'scheduleEdits',
  'scheduleEvents',
  'commands',
  'recordings',
  'corrections',
  'sessions',
  'pointsEntries',
];

async function setScene() {
  const { member, mattress, device } = await server.addSleeper();
  await member.ok('POST', '/schedules', alarm('06:30', { id: 'wake' }));
  await mattress.upload(night('2027-01-05T23:00:00+09:00'));
  const command = await member.ok('POST', '/device/commands', { kind: 'stop' });
  const [{ sessionId }] = (await member.read('/points')).entries;
  const known = {
    id: ['wake', command.id, sessionId],
    scheduleId: ['wake'],
    linkId: [device.linkId],
    revision: [1, 2],
    serial: [mattress.serial, (await server.addMattress()).serial, 'AAAAAAAAAAAA'],
    email: [member.email],
    password: [PASSWORD],
    timeZone: ['Asia/Tokyo', 'Africa/Monrovia', 'Pacific/Apia'],
    version: [mattress.held.version],
    stages: ['ll', 'ad', '--'],
    movement: [[0, 100]],
    cursor: ['', '1', '2027-01-06'],
  };
  return {
    known,
    callers: { member, signedIn: member, controller: mattress, backOffice: server.backOffice },
  };
}

function requestsFor(
  { path, parameters = [], requestBody }: any,
  known: Record<string, unknown[]>,
) {
  const fieldsIn = (place: string) => {
    // A wait would only slow the test down.
    const own = parameters.filter(
      (parameter) => parameter.in === place && parameter.name !== 'wait',
    );
    const fields = Object.fromEntries(
      own.map(({ name, schema }) => [
        name,
        valuesFor(schema, known, name).map((value) => String(value).toWellFormed()),
      ]),
    );
    return fc.record<any>(fields, {
      requiredKeys: own.filter(({ required }) => required).map(({ name }) => name),
    });
  };
  const body = requestBody
    ? valuesFor(requestBody.content['application/json'].schema, known)
    : fc.constant(undefined);
  return fc.tuple(fieldsIn('path'), fieldsIn('query'), body).map(([params, query, body]) => ({
    url: `${path.replace(/{(\w+)}/g, (_, name) => encodeURIComponent(params[name]))}?${new URLSearchParams(query)}`,
    body,
  }));
}

it(
  'answers generated requests on every route as documented, and a refusal changes nothing',
  { timeout: RUNS * 6000 },
  async () => {
    await inspect(server.database, async (db) => {
      for (const operation of await listOperations(server.stranger)) {
        const { name, method, security, responses, parameters, requestBody } = operation;
        const { known, callers } = await setScene();
        const caller = callers[Object.keys(security[0] ?? {})[0]] ?? server.stranger;
        const snapshot = () => dumpOf(db, method === 'GET' ? [] : WATCHED);
        let before = await snapshot();
        let successes = 0;
        for (const { url, body } of fc.sample(
          requestsFor(operation, known),
          parameters || requestBody ? RUNS : 1,
        )) {
          const answer = await caller.call(method, url, body);
          const label =
            `${method} ${url} ${JSON.stringify(body)} gave ${JSON.stringify(answer.body)}`.slice(
              0,
              2000,
            );
          expect(answer.status, label).toBeLessThan(500);
          const after = await snapshot();
          if (answer.status >= 400) {
            expect(ERROR_STATUS[answer.body.code], label).toBe(answer.status);
            expect(after, label).toEqual(before);
          } else {
            successes++;
            expect(responses, label).toHaveProperty(`${answer.status}`);
            const schema = responses[answer.status].content?.['application/json']?.schema;
            if (schema)
              expect(z.fromJSONSchema(schema).safeParse(answer.body).error, label).toBeUndefined();
          }
          before = after;
        }
        expect.soft(successes, `${name} was never reached with a good request`).toBeGreaterThan(0);
      }
    });
  },
);
