import { installIfNeeded, runNpm } from './lib/project.js';

installIfNeeded();
for (const script of ['lint', 'typecheck', 'test:node', 'test:screens']) runNpm(['run', script]);
