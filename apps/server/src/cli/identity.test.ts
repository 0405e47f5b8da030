import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { expect, it, onTestFinished } from 'vitest';

import { register } from './identity';

it.each([
  [200, '<!doctype html>'],
  [200, '{}'],
  [404, '{"detail":"Not found"}'],
])('says that what answers %i %s is no mattress server', async (status, body) => {
  const server = createServer((_, response) =>
    response.writeHead(status, { 'content-type': 'application/json' }).end(body),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  await expect(register(url, 'token')).rejects.toThrow('a mattress server');
});
