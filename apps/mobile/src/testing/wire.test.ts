import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { beforeEach, expect, test, vi } from 'vitest';

import { startWire, type Wire } from './wire';

let wire: Wire;

beforeEach(async () => {
  const server = createServer((_, response) => response.end()).listen(0, '127.0.0.1');
  await once(server, 'listening');
  wire = await startWire(`http://127.0.0.1:${(server.address() as AddressInfo).port}`);
  return () => {
    wire.close();
    server.close();
  };
});

function send(line: string) {
  const [method, path] = line.split(' ');
  return fetch(wire.url + path, { method }).then(
    ({ status }) => status,
    () => 'lost',
  );
}

test('a rule decides only the calls that it matches, until the wire is mended', async () => {
  wire.on('GET /sessions', 500);
  wire.on('/schedules/*', 503);
  wire.on(/wait=25/, 'drop');
  for (const [line, outcome] of Object.entries({
    'GET /sessions?from=1': 500,
    'GET /sessions/changes': 200,
    'POST /sessions': 200,
    'PUT /schedules/a': 503,
    'GET /schedules': 200,
    'GET /changes?wait=25': 'lost',
  })) {
    expect(await send(line), line).toBe(outcome);
  }
  wire.mend();
  expect(await send('GET /sessions')).toBe(200);
});

test('a held call meets the fate that it is released to, and later calls pass', async () => {
  const release = wire.hold('PATCH /account');
  const held = send('PATCH /account');
  await vi.waitFor(() => expect(wire.callsTo('/account')).toHaveLength(1), { timeout: 20_000 });
  release(503);
  expect([await held, await send('PATCH /account')]).toEqual([503, 200]);
});
