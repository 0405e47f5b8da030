// This file and buildWeb.js load before the first install, so they use Node's own modules only.
import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { statSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));
export const MOBILE_DIR = join(ROOT, 'apps', 'mobile');
export const PREVIEW_DIR = join(ROOT, 'dist', 'preview');

/** Runs a Node script with its output shown. If it fails, so does this process. */
export function runNode(args, { cwd = ROOT, env } = {}) {
  const { status, error } = spawnSync(process.execPath, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: 'inherit',
  });
  if (error) throw error;
  if (status !== 0) process.exit(status ?? 1);
}

/** npm's own script, since its launcher is a batch file on Windows. */
function findNpm() {
  const npm = process.env.npm_execpath;
  if (!npm) throw new Error('Run this through npm, as in `npm start`.');
  return npm;
}

export function runNpm(args, options) {
  runNode([findNpm(), ...args], options);
}

export async function runNpmCollectingOutput(args) {
  const child = spawn(process.execPath, [findNpm(), ...args], { cwd: ROOT });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => (output += text));
  }
  const [status] = await once(child, 'close');
  return { status, output };
}

export function runExpo(args, env) {
  const expo = createRequire(join(MOBILE_DIR, 'package.json')).resolve('expo/package.json');
  runNode([join(dirname(expo), 'bin', 'cli'), ...args], {
    cwd: MOBILE_DIR,
    env: { EXPO_NO_TELEMETRY: '1', ...env },
  });
}

/** npm writes its own copy of the lockfile last, so a missing or older one means work is due. */
export function installIfNeeded() {
  const changedAt = (path) => statSync(join(ROOT, path), { throwIfNoEntry: false })?.mtimeMs ?? 0;
  if (changedAt('node_modules/.package-lock.json') >= changedAt('package-lock.json')) return;
  console.log('Installing dependencies. This takes a few minutes, once.');
  runNpm(['ci', '--include=dev', '--no-audit', '--no-fund']);
}
