import { setImmediate } from 'node:timers/promises';

import { ApiError } from '@/api/ApiError';
import type { Client } from '@/api/client';

import type { Dice } from './dice';

export interface Request {
  token: string;
  method: string;
  path: string;
  body?: unknown;
}

export interface Answer {
  status: number;
  body: any;
}

interface Call {
  request: Request;
  answer?: Answer;
  /** With no answer, the caller has given up. */
  settle(answer?: Answer): void;
}

/** Holds every request and answer until the dice deliver, repeat or lose it. */
export function lossyNetwork(dice: Dice, serve: (request: Request) => Promise<Answer>) {
  const calls = new Set<Call>();
  /** Copies that nobody waits for any more, and that may still reach the server. */
  const strays: Request[] = [];

  async function move(call: Call) {
    if (!call.answer) return void (call.answer = await serve(call.request));
    calls.delete(call);
    call.settle(call.answer);
    await setImmediate();
  }

  async function lose(call: Call) {
    calls.delete(call);
    if (dice.chance(50)) strays.push(call.request);
    call.settle();
    await setImmediate();
  }

  return {
    client(token: string): Client {
      return (route, { params, body }: any) =>
        new Promise((succeed, fail) => {
          const [method, path] = route.replace(':id', params?.id).split(' ');
          calls.add({
            request: { token, method, path, body },
            settle: (answer) =>
              answer && answer.status < 300
                ? succeed(answer.body)
                : fail(new ApiError(answer?.status ?? 0, answer?.body)),
          });
        });
    },

    async step() {
      if (strays.length > 0 && dice.chance(12)) {
        return void (await serve(strays.splice(dice.below(strays.length), 1)[0]!));
      }
      const call = dice.pick([...calls]);
      if (!call) return;
      if (dice.chance(10)) strays.push(call.request);
      await (dice.chance(18) ? lose(call) : move(call));
    },

    async loseAll() {
      for (const call of [...calls]) await lose(call);
    },

    async deliverAll() {
      await setImmediate();
      for (const call of calls) while (calls.has(call)) await move(call);
      for (const request of strays.splice(0)) await serve(request);
    },
  };
}
