import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';

const KEY_NAME = 'token-key';
const KEY_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** AES-GCM under a new key, which the keychain or keystore keeps. */
export async function seal(secret: string): Promise<string> {
  const key = await AESEncryptionKey.generate();
  await SecureStore.setItemAsync(KEY_NAME, await key.encoded('base64'), KEY_OPTIONS);
  const sealed = await aesEncryptAsync(new TextEncoder().encode(secret), key);
  return sealed.combined('base64');
}

/** Rejects when the key is gone, as after restoring a backup to another phone. */
export async function unseal(sealed: string): Promise<string> {
  const encodedKey = await SecureStore.getItemAsync(KEY_NAME, KEY_OPTIONS);
  if (encodedKey === null) throw new Error('The key of the sealed token is gone');
  const key = await AESEncryptionKey.import(encodedKey, 'base64');
  // Android's `fromCombined` takes bytes only, though its type also allows base64.
  const data = AESSealedData.fromCombined(Uint8Array.from(atob(sealed), (c) => c.charCodeAt(0)));
  return new TextDecoder().decode(await aesDecryptAsync(data, key));
}
