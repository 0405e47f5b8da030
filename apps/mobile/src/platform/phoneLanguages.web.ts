/** expo-localization would also work out each language's number format, which is slow. */
export function phoneLanguages(): (string | null)[] {
  return navigator.languages.map((tag) => tag.split('-')[0]!);
}
