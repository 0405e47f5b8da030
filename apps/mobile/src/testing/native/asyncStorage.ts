import { nativeCall } from './appProcess';

export const storedValues = new Map<string, string>();

const read = (key: string) => storedValues.get(key) ?? null;
const write = (key: string, value: string) => void storedValues.set(key, value);
const remove = (key: string) => void storedValues.delete(key);

export default {
  getItem: nativeCall(read),
  setItem: nativeCall(write),
  removeItem: nativeCall(remove),
  getAllKeys: nativeCall(() => [...storedValues.keys()]),
  multiGet: nativeCall((keys: string[]) => keys.map((key) => [key, read(key)])),
  multiSet: nativeCall((pairs: [string, string][]) => pairs.forEach((pair) => write(...pair))),
  multiRemove: nativeCall((keys: string[]) => keys.forEach(remove)),
};
