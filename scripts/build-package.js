import { join } from 'node:path';

import { buildCli } from './lib/buildCli.js';
import { buildWeb } from './lib/buildWeb.js';
import { ROOT } from './lib/project.js';

buildWeb();
await buildCli(join(ROOT, 'dist', 'cli'));
