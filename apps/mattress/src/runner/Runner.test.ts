import { afterEach, expect, it, vi } from 'vitest';

import { Controller } from '../controller/Controller';
import { volatileMemory, volatileRecordings } from '../testing/volatile';
import { backoffMs } from './backoff';
import { Runner } from './Runner';

afterEach(() => vi.restoreAllMocks());

it('the pause doubles to half a minute, and is spread from zero', () => {
  expect([1, 2, 3, 4, 5, 50].map((failures) => backoffMs(failures, 0.5))).toEqual([
    1000, 2000, 4000, 8000, 15_000, 15_000,
  ]);
  expect(backoffMs(50, 0)).toBe(0);
});

it('a fleet that loses its server comes back in the order of its dice', async () => {
  const returned: number[] = [];
  const random = vi.spyOn(Math, 'random');
  const fleet = [];
  for (const dice of [0.9, 0.1, 0.5]) {
    random.mockReturnValue(dice);
    let calls = 0;
    const { promise: hasFailed, resolve } = withResolvers();
    const runner = new Runner({
      controller: new Controller({ clock: Date.now, store: volatileMemory() }),
      recordings: volatileRecordings(),
      transport: {
        async sync() {
          if (++calls === 1) throw new Error('The server is down');
          if (calls === 2) returned.push(dice);
          return new Promise(() => {});
        },
        upload: async () => ({ outcome: 'stored' }),
      },
      onContact: resolve,
    });
    runner.setOnline(true);
    fleet.push(runner);
    await hasFailed;
  }
  await vi.waitFor(() => expect(returned).toEqual([0.1, 0.5, 0.9]), { timeout: 20_000 });
  await Promise.all(fleet.map((runner) => runner.stop()));
});

function withResolvers() {
  let resolve!: () => void;
  return { promise: new Promise<void>((done) => (resolve = done)), resolve };
}
