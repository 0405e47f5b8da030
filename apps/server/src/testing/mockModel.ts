import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { pipeline } from 'node:stream';
import { json } from 'node:stream/consumers';

import { onTestFinished } from 'vitest';

export const GOOD_ANSWER = {
  summary: 'You slept well.',
  text: 'You scored 95 with 7 h 12 min asleep.',
};

/**
 * An object is the model's answer, a string its raw words, and a number an error. `hold` never
 * answers, and `flood` sends 400 MB.
 */
type Reply = object | string | number;

const MEGABYTE = Buffer.alloc(2 ** 20, ' ');

function send(response: ServerResponse, reply: Reply) {
  response.writeHead(typeof reply === 'number' ? reply : 200, {
    'content-type': 'application/json',
  });
  const content = typeof reply === 'string' ? reply : JSON.stringify(reply);
  response.end(
    JSON.stringify({
      choices: [{ finish_reason: 'stop', message: { role: 'assistant', content } }],
    }),
  );
}

/** A model's server on loopback. It gives `replies` in turn, and the last for ever. */
export async function startMockModel(...replies: Reply[]) {
  const requests: { path?: string; headers: IncomingHttpHeaders; body: any }[] = [];
  const held: ServerResponse[] = [];
  const state = { names: ['tiny'], megabytesSent: 0 };
  function* flood() {
    while (state.megabytesSent++ < 400) yield MEGABYTE;
  }
  const server = createServer(async (request, response) => {
    if (request.url === '/v1/models') {
      return response.end(JSON.stringify({ data: state.names.map((id) => ({ id })) }));
    }
    const body: any = await json(request).catch(() => null);
    const reply = replies[requests.length] ?? replies.at(-1)!;
    requests.push({ path: request.url, headers: request.headers, body });
    if (!state.names.includes(body?.model)) send(response, 404);
    else if (reply === 'hold') held.push(response);
    else if (reply === 'flood') pipeline(flood, response, () => {});
    else send(response, reply);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.closeAllConnections();
    server.close();
  });
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
    requests,
    state,
    release: (reply: Reply) => held.splice(0).forEach((response) => send(response, reply)),
  };
}
