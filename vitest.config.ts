import { readdirSync, readFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { sep } from 'node:path';
import { fileURLToPath } from 'node:url';

import { configDefaults, defineConfig } from 'vitest/config';

/** These start, kill and starve real processes. `--mode faults` runs them, one file at a time. */
const FAULTS = '**/*.faults.test.ts';

const FOLDERS = [
  ...['mattress', 'mobile', 'server'].map((app) => `apps/${app}/src`),
  ...['packages', 'scripts', 'simulation', 'testing'],
];

const fromRoot = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

const FILES_THAT_MOCK = FOLDERS.flatMap((folder) =>
  readdirSync(fromRoot(folder), { recursive: true, encoding: 'utf8' })
    .map((name) => `${folder}/${name.replaceAll(sep, '/')}`)
    .filter((path) => path.endsWith('.test.ts'))
    .filter((path) => readFileSync(fromRoot(path), 'utf8').includes('vi.mock(')),
);

/** The app keeps state in its modules, and a mock needs modules that have not been loaded yet. */
const ISOLATED = ['{apps/mobile/src,simulation}/**/*.test.ts', ...FILES_THAT_MOCK];

const PROJECTS = [
  { name: 'isolated', include: ISOLATED },
  // A worker loads the server once for all of these.
  {
    name: 'shared',
    include: [`{${FOLDERS}}/**/*.test.ts`],
    exclude: ISOLATED,
    isolate: false,
  },
].map((test) => ({ extends: true as const, test }));

export default defineConfig(({ mode }) => ({
  resolve: { alias: { '@': fromRoot('apps/mobile/src') } },
  test: {
    ...(mode === 'faults'
      ? { include: [FAULTS], fileParallelism: false, testTimeout: 240_000 }
      : {
          projects: PROJECTS,
          exclude: [...configDefaults.exclude, FAULTS],
          testTimeout: 60_000,
          // By default a two-core machine would get one.
          maxWorkers: Math.max(2, availableParallelism() - 1),
        }),
    setupFiles: ['./vitest.setup.ts'],
    hookTimeout: 60_000,
  },
}));
