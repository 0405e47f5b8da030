import { fork } from 'node:child_process';
import { resolve } from 'node:path';

import type { StandIn, StandInOptions } from '../../../../testing/standIn';

const ROOT = resolve(__dirname, '../../../..');

export function forkStandIn() {
  const child = fork(resolve(ROOT, 'testing/standInProcess.ts'), {
    cwd: ROOT,
    execArgv: ['--import', 'tsx'],
    serialization: 'advanced',
  });
  const waiting = new Map<number, (answer: any) => void>();
  let calls = 0;
  child.on('message', (answer: any) => waiting.get(answer.id)?.(answer));
  child.on('exit', () => waiting.forEach((answer) => answer({ error: 'The stand-in has exited' })));

  function ask(method: string, ...args: unknown[]) {
    return new Promise<any>((succeed, fail) => {
      // Through JSON, so that the objects belong to Jest's realm and compare as equal.
      waiting.set(++calls, ({ result, error }) =>
        error ? fail(new Error(error)) : succeed(result && JSON.parse(JSON.stringify(result))),
      );
      child.send({ id: calls, method, args });
    });
  }

  return {
    start: (options: StandInOptions): Promise<string> => ask('start', options),
    ask: ask as (method: keyof StandIn, ...args: unknown[]) => Promise<any>,
    stop: () => child.disconnect(),
  };
}
