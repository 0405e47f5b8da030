// The command line from a checkout. It runs in this process, so that signals reach it.
import { buildWeb } from './lib/buildWeb.js';
import { installIfNeeded, PREVIEW_DIR } from './lib/project.js';

const [command, ...rest] = process.argv.slice(2);
if (command === 'demo') {
  installIfNeeded();
  if (!rest.includes('--help')) buildWeb();
  process.env.SMART_MATTRESS_PREVIEW = PREVIEW_DIR;
}
(await import('tsx/esm/api')).register();
await import('../apps/server/src/cli/main.ts');
