import { fileURLToPath } from 'node:url';

import { configDefaults, defineConfig } from 'vitest/config';

/** These start, kill and starve real processes. `--mode faults` runs them, one file at a time. */
const FAULTS = '**/*.faults.test.ts';

export default defineConfig(({ mode }) => ({
  resolve: { alias: { '@': fileURLToPath(new URL('apps/mobile/src', import.meta.url)) } },
  test: {
    ...(mode === 'faults'
      ? { include: [FAULTS], fileParallelism: false, testTimeout: 240_000 }
      : {
          include: ['{packages,apps,scripts,simulation,testing}/**/*.test.ts'],
          exclude: [...configDefaults.exclude, FAULTS],
          testTimeout: 60_000,
          // By default a two-core machine would get one.
          maxWorkers: 2,
        }),
    setupFiles: ['./vitest.setup.ts'],
    hookTimeout: 60_000,
  },
}));
