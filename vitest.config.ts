import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';

import { configDefaults, defineConfig } from 'vitest/config';

/** These start, kill and starve real processes. `--mode faults` runs them, one file at a time. */
const FAULTS = '**/*.faults.test.ts';

const PROJECTS = [
  // A worker loads the server once for all these files, so they cannot use `vi.mock`.
  { name: 'node', folders: 'packages,apps/server,apps/mattress,scripts,testing', isolate: false },
  { name: 'app', folders: 'apps/mobile,simulation', isolate: true },
].map(({ folders, ...project }) => ({
  extends: true as const,
  test: { ...project, include: [`{${folders}}/**/*.test.ts`] },
}));

export default defineConfig(({ mode }) => ({
  resolve: { alias: { '@': fileURLToPath(new URL('apps/mobile/src', import.meta.url)) } },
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
