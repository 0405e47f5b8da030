import { once } from 'node:events';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';
import { serialize } from 'node:v8';

import type { StandIn } from '../../../../testing/standIn';

let url: string;

async function askHost(method: string, ...args: unknown[]) {
  const call = request(process.env.STAND_IN_HOST!, { method: 'POST', agent: false });
  const [response] = await once(call.end(serialize({ url, method, args })), 'response');
  // Parsed here, so that the objects belong to Jest's realm and compare as equal.
  const { result, error } = JSON.parse(await text(response));
  if (error) throw new Error(error);
  return result;
}

/** Starts an empty one, which `standIn` then means, and gives its server's address. */
export async function startRemoteStandIn(): Promise<string> {
  url = await askHost('start');
  return url;
}

export const standIn = new Proxy({} as Omit<StandIn, 'url'>, {
  get: (_, method: string) => askHost.bind(null, method),
});
