/** Null when the build has no address, or is a release that would send passwords in the clear. */
export function serverUrl(): string | null {
  const url = process.env.EXPO_PUBLIC_SERVER_URL?.trim().replace(/\/+$/, '') ?? '';
  const allowed = __DEV__ ? /^https?:\/\//i : /^https:\/\//i;
  return allowed.test(url) ? url : null;
}
