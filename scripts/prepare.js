// npm runs this after an install in a checkout, and also before it packs a git dependency.
import { realpathSync } from 'node:fs';
import { relative } from 'node:path';

import { ROOT } from './lib/project.js';

const startedIn = realpathSync(process.env.INIT_CWD ?? ROOT);
const isCheckout = !/^(\.\.|[A-Z]:)/i.test(relative(ROOT, startedIn));

if (!isCheckout) await import('./build-package.js');
else if (!process.env.CI) (await import('husky')).default();
