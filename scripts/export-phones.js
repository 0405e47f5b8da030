// Bundles for both phones, which catches an import that only the web accepts.
import { join } from 'node:path';

import { ROOT, runExpo } from './lib/project.js';

// The Hermes compiler has no build for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
const output = ['--output-dir', join(ROOT, 'dist', 'phones')];
runExpo(['export', '--platform', 'ios', '--platform', 'android', ...bytecode, ...output]);
