import { getLocales } from 'expo-localization';

/** Such as `ja`, the most preferred first. */
export function phoneLanguages(): (string | null)[] {
  return getLocales().map(({ languageCode }) => languageCode);
}
