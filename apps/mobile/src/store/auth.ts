import type { LoginRequest } from '@smart-mattress/contract';
import { create } from 'zustand';

import { createClient } from '@/api/client';
import { getDevice } from '@/api/device';
import { serverUrl } from '@/api/serverUrl';
import { deleteSharedFiles } from '@/platform/shareCsv';
import { openCacheDatabase, wipeCache } from '@/storage/cacheDatabase';
import { forgetCredentials, readCredentials, saveCredentials } from '@/storage/credentials';
import { NewerDatabaseError } from '@/storage/database';
import { wipeIfRestored } from '@/storage/install';
import { wipeOutbox } from '@/storage/outbox';
import { openOutboxDatabase } from '@/storage/outboxDatabase';
import { storageProblem, type StorageProblem } from '@/storage/storageProblem';

import { useNetwork } from './network';
import { forgetSignInPreferences, switchPreferencesTo, usePreferences } from './preferences';
import { ACCOUNT_KEY, DEVICE_KEY } from './queryKeys';
import { refresh, storeResult } from './refresh';
import { openSignedIn, type Databases, type SignedIn } from './signedIn';

export type StartProblem = StorageProblem | 'serverAddress' | 'newerData';

interface Auth {
  /** Null until storage is open. */
  databases: Databases | null;
  problem: StartProblem | null;
  signedIn: SignedIn | null;
  /** The server ended the last sign-in, so the sign-in screen says why it is back. */
  hasExpired: boolean;
}

export const useAuth = create<Auth>(() => ({
  databases: null,
  problem: null,
  signedIn: null,
  hasExpired: false,
}));

/** Leaves only the unsent edits, which nothing else could give back. */
async function wipeSleepData({ cache }: Databases): Promise<void> {
  await wipeCache(cache, null);
  forgetSignInPreferences();
  deleteSharedFiles();
}

/**
 * Closing aborts the other calls, so several 401s end the sign-in once. The phone may have been
 * lost, or the account closed, so the nights go too.
 */
function expireSignIn(): void {
  const { databases, signedIn } = useAuth.getState();
  signedIn?.close();
  useAuth.setState({ signedIn: null, hasExpired: true });
  // In this order, so that a wipe that is cut short is made again at the next start's 401.
  wipeSleepData(databases!)
    .then(forgetCredentials)
    .catch(() => undefined);
}

function refillCache(): void {
  const { signedIn } = useAuth.getState();
  if (signedIn) void refresh(signedIn.queries, []);
}

async function openStorage(): Promise<Databases> {
  // One after the other: in a browser, two first openings would each set SQLite up.
  const outbox = await openOutboxDatabase();
  const cache = await openCacheDatabase(refillCache);
  await wipeIfRestored(outbox, cache);
  // Last, since a migration of the cache may add to them.
  await usePreferences.persist.rehydrate();
  return { outbox, cache };
}

async function openAndResume(): Promise<void> {
  const baseUrl = serverUrl();
  if (baseUrl === null) return useAuth.setState({ problem: 'serverAddress' });
  try {
    const [databases, credentials] = await Promise.all([openStorage(), readCredentials()]);
    if (credentials) switchPreferencesTo(credentials.accountId);
    const signedIn =
      credentials && (await openSignedIn(baseUrl, databases, credentials, expireSignIn));
    useAuth.setState({ databases, signedIn });
  } catch (error) {
    const problem = error instanceof NewerDatabaseError ? 'newerData' : storageProblem();
    useAuth.setState({ problem });
  }
}

let resuming: Promise<void> | undefined;

/** Opens storage and resumes the saved sign-in, once. It never waits for the network. */
export function resumeSignIn(): Promise<void> {
  return (resuming ??= openAndResume());
}

export async function signIn(body: LoginRequest): Promise<void> {
  const databases = useAuth.getState().databases!;
  const baseUrl = serverUrl()!;
  const { token, account } = await createClient({ baseUrl })('POST /auth/login', { body });
  const device = await getDevice(createClient({ baseUrl, token }));
  const credentials = { accountId: account.id, token };
  await wipeCache(databases.cache, account.id);
  deleteSharedFiles();
  switchPreferencesTo(account.id);
  const signedIn = await openSignedIn(baseUrl, databases, credentials, expireSignIn);
  // On disk before the credentials, so that a saved sign-in always knows which screen to open.
  await storeResult(signedIn, ACCOUNT_KEY, account);
  await storeResult(signedIn, DEVICE_KEY, device);
  await saveCredentials(credentials);
  useNetwork.setState({ lastOutcome: 'answered', failing: {}, reconnectedAt: 0 });
  useAuth.setState({ signedIn, hasExpired: false });
}

export async function signOut(): Promise<void> {
  const { databases, signedIn } = useAuth.getState();
  if (!databases || !signedIn) return;
  const client = createClient({ baseUrl: serverUrl()!, token: (await readCredentials())?.token });
  signedIn.close();
  await forgetCredentials();
  useAuth.setState({ signedIn: null, hasExpired: false });
  // Offline, the token is forgotten here and later expires on the server.
  client('POST /auth/logout', {}).catch(() => undefined);
  await Promise.all([wipeSleepData(databases), wipeOutbox(databases.outbox, signedIn.accountId)]);
}
