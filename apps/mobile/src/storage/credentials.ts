import AsyncStorage from '@react-native-async-storage/async-storage';

import { seal, unseal } from './seal';

const KEY = 'credentials';

export interface Credentials {
  accountId: string;
  token: string;
}

export async function saveCredentials({ accountId, token }: Credentials): Promise<void> {
  await AsyncStorage.setItem(KEY, JSON.stringify({ accountId, token: await seal(token) }));
}

/** Null also when the token cannot be unsealed: signing in again mends that. */
export async function readCredentials(): Promise<Credentials | null> {
  const json = await AsyncStorage.getItem(KEY);
  if (json === null) return null;
  const saved: Credentials = JSON.parse(json);
  return unseal(saved.token).then(
    (token) => ({ ...saved, token }),
    () => null,
  );
}

export function forgetCredentials(): Promise<void> {
  return AsyncStorage.removeItem(KEY);
}
