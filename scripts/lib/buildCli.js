import { rmSync } from 'node:fs';
import { join } from 'node:path';

import { build } from 'esbuild';

import { ROOT } from './project.js';

/** Packages with native code or files of their own: the root's `dependencies`, and pg's optional one. */
const EXTERNAL = ['better-sqlite3', '@node-rs/argon2', 'open', 'pg-native'];

/** @param {string} folder Emptied, then given `main.mjs` and its chunks. */
export async function buildCli(folder) {
  rmSync(folder, { recursive: true, force: true });
  await build({
    entryPoints: [join(ROOT, 'apps/server/src/cli/main.ts')],
    outdir: folder,
    outExtension: { '.js': '.mjs' },
    bundle: true,
    splitting: true,
    platform: 'node',
    format: 'esm',
    external: EXTERNAL,
    // What the bundled CommonJS packages expect to find.
    define: { __filename: 'import.meta.filename' },
    banner: {
      js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
    },
  });
}
