import type { LoginRequest } from '@smart-mattress/contract';
import pLimit from 'p-limit';
import { create } from 'zustand';

import { logIn, logOut } from '@/api/account';
import { createClient } from '@/api/client';
import { getDevice } from '@/api/device';
import { serverUrl } from '@/api/serverUrl';
import { deleteSharedFiles } from '@/platform/shareCsv';
import { openCacheDatabase, wipeCache } from '@/storage/cacheDatabase';
import {
  forgetCredentials,
  readCredentials,
  saveCredentials,
  type Credentials,
} from '@/storage/credentials';
import { NewerDatabaseError } from '@/storage/database';
import { createDocumentCache } from '@/storage/documentCache';
import { wipeOutbox } from '@/storage/outbox';
import { openOutboxDatabase } from '@/storage/outboxDatabase';
import { storageProblem, type StorageProblem } from '@/storage/storageProblem';

import { openMember, type Member, type Phone } from './member';
import { usePreferences } from './preferences';
import { ACCOUNT_KEY, DEVICE_KEY } from './queryKeys';
import { refresh } from './refresh';

export type StartProblem = StorageProblem | 'serverAddress' | 'newerData';

interface Session {
  /** Null until storage is open. */
  phone: Phone | null;
  problem: StartProblem | null;
  member: Member | null;
  /** The server ended the last sign-in, so Sign-in says why it is back. */
  hasExpired: boolean;
}

export const useSession = create<Session>(() => ({
  phone: null,
  problem: null,
  member: null,
  hasExpired: false,
}));

/** Closing the member aborts its other calls, so several 401s end the session once. */
function expire(): void {
  useSession.getState().member?.close();
  useSession.setState({ member: null, hasExpired: true });
  void forgetCredentials();
}

function refillCache(): void {
  const { member } = useSession.getState();
  if (member) void refresh(member.queries, []);
}

async function openPhone(baseUrl: string): Promise<Phone> {
  // In turn: in a browser, two first openings would each set SQLite up.
  const outbox = await openOutboxDatabase();
  return { baseUrl, outbox, cache: await openCacheDatabase(refillCache) };
}

async function openStorage(): Promise<void> {
  const before = useSession.getState();
  if (before.phone || before.problem) return;
  const preferences = usePreferences.persist.rehydrate();
  const baseUrl = serverUrl();
  if (baseUrl === null) return useSession.setState({ problem: 'serverAddress' });
  try {
    const [phone, credentials] = await Promise.all([
      openPhone(baseUrl),
      readCredentials(),
      preferences,
    ]);
    const member = credentials && (await openMember(phone, credentials, expire));
    useSession.setState({ phone, member });
  } catch (error) {
    const problem = error instanceof NewerDatabaseError ? 'newerData' : storageProblem();
    useSession.setState({ problem });
  }
}

const inTurn = pLimit(1);

/** Opens storage, the first time it is called, and resumes the saved sign-in. It never waits for the network. */
export function startSession(): Promise<void> {
  return inTurn(openStorage);
}

export async function signIn(request: LoginRequest): Promise<void> {
  const phone = useSession.getState().phone!;
  const { token, account } = await logIn(createClient({ baseUrl: phone.baseUrl }), request);
  const device = await getDevice(createClient({ baseUrl: phone.baseUrl, token }));
  const credentials: Credentials = { accountId: account.id, token };
  await wipeCache(phone.cache, account.id);
  deleteSharedFiles();
  // On disk before the credentials, so that a saved sign-in always knows which screen to open.
  const documents = createDocumentCache(phone.cache, account.id);
  await documents.save({ key: ACCOUNT_KEY, value: account, savedAt: Date.now() });
  await documents.save({ key: DEVICE_KEY, value: device, savedAt: Date.now() });
  await saveCredentials(credentials);
  useSession.setState({ member: await openMember(phone, credentials, expire), hasExpired: false });
}

export async function signOut(): Promise<void> {
  const { phone, member } = useSession.getState();
  if (!phone || !member) return;
  const credentials = await readCredentials();
  member.close();
  await forgetCredentials();
  useSession.setState({ member: null, hasExpired: false });
  // Offline, the token is forgotten here and later expires on the server.
  logOut(createClient({ baseUrl: phone.baseUrl, token: credentials?.token })).catch(
    () => undefined,
  );
  await Promise.all([wipeCache(phone.cache, null), wipeOutbox(phone.outbox, member.accountId)]);
  deleteSharedFiles();
}
