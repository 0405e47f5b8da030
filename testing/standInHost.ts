// Runs stand-ins for Jest, since the server's modules cannot load under a phone preset.
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { deserialize } from 'node:v8';

import { startStandIn } from './standIn';

const standIns = new Map<string, any>();

async function answer({ url, method, args }: { url: string; method: string; args: any[] }) {
  if (method === 'start') {
    const standIn = await startStandIn(...args);
    standIns.set(standIn.url, standIn);
    return standIn.url;
  }
  const standIn = standIns.get(url);
  if (method === 'close') standIns.delete(url);
  return standIn[method](...args);
}

const host = createServer((request, response) => {
  buffer(request)
    .then((bytes) => answer(deserialize(bytes)))
    .then(
      (result) => response.end(JSON.stringify({ result })),
      (error) => response.end(JSON.stringify({ error: String(error.stack) })),
    );
});

host.listen(0, '127.0.0.1', () => {
  process.send!(`http://127.0.0.1:${(host.address() as AddressInfo).port}`);
});
process.on('disconnect', () => process.exit());
