/** The little of expo-file-system that the app uses, by URI. */
export const textFiles = new Map<string, string>();

export const Paths = { cache: 'file:///cache' };

export function File(...parts: string[]) {
  const uri = parts.join('/');
  return { uri, create: () => undefined, write: (text: string) => textFiles.set(uri, text) };
}

export function Directory(...parts: string[]) {
  const inside = [...textFiles.keys()].filter((uri) => uri.startsWith(`${parts.join('/')}/`));
  return {
    exists: inside.length > 0,
    delete: () => inside.forEach((uri) => textFiles.delete(uri)),
  };
}
