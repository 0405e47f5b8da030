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
// Expo serves a development build, since the app has expo-dev-client, unless it is given --go.
runExpo(['start', ...process.argv.slice(2)], { EXPO_PUBLIC_SERVER_URL: url });
