import { randomBytes } from 'node:crypto';
import { join } from 'node:path';

import { mattressCredentials, type MattressCredentials } from '@smart-mattress/contract';
import { readJsonFile, writeJsonFile } from '@smart-mattress/mattress';

import { callServer } from './callServer';

const FILE = 'identity.json';

/** What a real controller is given at the factory. Null before the first run. */
export function readIdentity(folder: string): MattressCredentials | null {
  return readJsonFile(join(folder, FILE), mattressCredentials);
}

export function saveIdentity(folder: string, identity: MattressCredentials): MattressCredentials {
  writeJsonFile(join(folder, FILE), identity);
  return identity;
}

export async function register(
  serverUrl: string,
  adminToken: string,
  serial = `SM${randomBytes(5).toString('hex')}`,
): Promise<MattressCredentials> {
  const answer = await callServer('POST', `${serverUrl}/admin/mattresses`, adminToken, { serial });
  // It is saved for good, so another service's answer must not pass for one.
  const credentials = mattressCredentials.safeParse(answer).data;
  if (!credentials) throw new Error(`${serverUrl} is not a mattress server`);
  return credentials;
}

/** Each mattress has a sleeper of its own, who sleeps the same way on every run. */
export function seedOf({ serial }: MattressCredentials): number {
  return parseInt(serial.slice(-6), 36);
}
