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

/** Null also when they are damaged or cannot be unsealed: signing in again mends that. */
export async function readCredentials(): Promise<Credentials | null> {
  const json = await AsyncStorage.getItem(KEY);
  if (json === null) return null;
  try {
    const saved: Credentials = JSON.parse(json);
    return { ...saved, token: await unseal(saved.token) };
  } catch {
    return null;
  }
}

export function forgetCredentials(): Promise<void> {
  return AsyncStorage.removeItem(KEY);
}
