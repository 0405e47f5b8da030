import type { Memory, MemoryStore } from '../controller/memory';
import { keyOfRecording, type RecordingStore, type Shelf } from '../storage/recordings';

export function volatileMemory(): MemoryStore {
  let saved: Memory | null = null;
  return {
    load: () => saved,
    save: (memory) => void (saved = memory),
  };
}

export function volatileRecordings(): RecordingStore {
  const entries = new Map<string, { shelf: Shelf; json: string }>();
  let uploadCount = 0;
  return {
    add(recording) {
      const key = keyOfRecording(recording);
      entries.set(key, { shelf: 'unsent', json: JSON.stringify(recording) });
      return key;
    },
    list: (shelf) => [...entries.keys()].filter((key) => entries.get(key)!.shelf === shelf).sort(),
    readUnsent: (key) => entries.get(key)!.json,
    move: (key, _, to) => void (entries.get(key)!.shelf = to),
    loadUploadCount: () => uploadCount,
    saveUploadCount: (count) => void (uploadCount = count),
  };
}
