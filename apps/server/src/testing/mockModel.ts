import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

import { onTestFinished } from 'vitest';

export const GOOD_ANSWER = {
  summary: 'You slept well.',
  text: 'You scored 95 with 7 h 12 min asleep.',
};

/** An object is the model's answer, a string its raw words, a number an error; `hold` never ends. */
type Reply = object | string | number;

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

/** A chat-completions endpoint on loopback. It gives `replies` in turn, and the last for ever. */
export async function startMockModel(...replies: Reply[]) {
  const requests: { path?: string; authorization?: string; body: any }[] = [];
  const held: ServerResponse[] = [];
  const server = createServer(async (request, response) => {
    const body = await json(request).catch(() => null);
    const reply = replies[requests.length] ?? replies.at(-1)!;
    requests.push({ path: request.url, authorization: request.headers.authorization, body });
    if (reply === 'hold') held.push(response);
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
    release: (reply: Reply) => held.splice(0).forEach((response) => send(response, reply)),
  };
}
