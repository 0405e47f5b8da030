import { spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { buildCli } from '../../../../scripts/lib/buildCli.js';
import { ADMIN_TOKEN } from './client';

const SERVER = join(import.meta.dirname, '../..');

/** Node's arguments for a process whose clock is wrong by `ms`. */
export function withClockMoved(ms: number) {
  return ['--import', `data:text/javascript,const now = Date.now; Date.now = () => now() + ${ms}`];
}

/** The command line as one file, which starts several times faster than its sources do. */
export async function bundleCli() {
  // Beside the server's dependencies, so that the bundle finds them.
  const parent = join(SERVER, 'node_modules/.cache');
  mkdirSync(parent, { recursive: true });
  const folder = mkdtempSync(join(parent, 'cli-'));
  await buildCli(folder);
  const running = new Set<() => Promise<unknown>>();

  function run(
    args: string[],
    env: NodeJS.ProcessEnv = {},
    nodeArgs: string[] = [],
    logFd?: number,
  ) {
    const child = spawn(process.execPath, [...nodeArgs, join(folder, 'main.mjs'), ...args], {
      env: { PATH: process.env.PATH, ...env },
      stdio: ['pipe', 'pipe', logFd ?? 'pipe'],
    }) as ChildProcessWithoutNullStreams;
    const output = { stdout: '', stderr: '' };
    for (const stream of ['stdout', 'stderr'] as const)
      child[stream]?.on('data', (chunk) => (output[stream] += chunk));
    const ended = once(child, 'close').then(([code]) => ({ code, ...output }));
    const stop = (signal: NodeJS.Signals = 'SIGKILL') => (child.kill(signal), ended);
    running.add(stop);
    return { child, output, ended, stop };
  }

  async function serve(
    database: string,
    env: NodeJS.ProcessEnv = {},
    nodeArgs: string[] = [],
    logFd?: number,
  ) {
    const settings = { ADMIN_TOKEN, RATE_LIMIT_PER_MINUTE: '1000000000', ...env };
    const { child, ended, stop } = run(
      ['serve', '--port', '0', '--database', database],
      settings,
      nodeArgs,
      logFd,
    );
    const failed = ended.then(({ stderr }) =>
      Promise.reject(new Error(`The server ended: ${stderr}`)),
    );
    const [line] = await Promise.race([once(child.stdout, 'data'), failed]);
    return { url: /https?:\S+/.exec(String(line))![0], pid: child.pid!, stop };
  }

  async function dispose() {
    await Promise.all([...running].map((stop) => stop()));
    rmSync(folder, { recursive: true });
  }

  return { run, serve, dispose };
}
