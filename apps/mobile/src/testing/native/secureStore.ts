import { nativeCall } from './appProcess';
import { keychain } from './phone';

export const getItemAsync = nativeCall((key: string) => keychain.get(key) ?? null);
export const setItemAsync = nativeCall(
  (key: string, value: string) => void keychain.set(key, value),
);
export const deleteItemAsync = nativeCall((key: string) => void keychain.delete(key));
