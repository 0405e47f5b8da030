import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { installIfNeeded, ROOT, runExpo } from './lib/project.js';

const note = join(ROOT, '.data', 'lan-address');
const url = process.env.EXPO_PUBLIC_SERVER_URL ?? (existsSync(note) && readFileSync(note, 'utf8'));
if (!url) {
  console.error('Run `npm start -- --lan` in another terminal, or set EXPO_PUBLIC_SERVER_URL.');
  process.exit(1);
}

installIfNeeded();
console.log(`The app will talk to ${url}`);
const args = process.argv.slice(2);
const target = args.includes('--dev-client') ? [] : ['--go'];
runExpo(['start', ...target, ...args], { EXPO_PUBLIC_SERVER_URL: url });
