import { mkdirSync, readdirSync, readFileSync, renameSync } from 'node:fs';
import { basename, join } from 'node:path';

import { z } from 'zod';

import type { MemoryStore } from '../controller/memory';
import { readJsonFile, writeJsonFile } from './jsonFile';
import { keyOfRecording, SHELVES, type RecordingStore, type Shelf } from './recordings';
import { storedMemory } from './storedMemory';
import { writeWithSpareRoom } from './writeWithSpareRoom';

export function folderMemory(folder: string): MemoryStore {
  const path = join(folder, 'memory.json');
  return {
    load: () => readJsonFile(path, storedMemory),
    save: (memory) =>
      writeWithSpareRoom(join(folder, 'spare-room'), () => writeJsonFile(path, memory)),
  };
}

/** One file a recording, so another process can add one while the controller runs. */
export function folderRecordings(folder: string): RecordingStore {
  const pathOf = (shelf: Shelf, key: string): string => join(folder, shelf, `${key}.json`);
  const countPath = join(folder, 'upload-count.json');
  for (const shelf of SHELVES) mkdirSync(join(folder, shelf), { recursive: true });
  return {
    add(recording) {
      const key = keyOfRecording(recording);
      writeJsonFile(pathOf('unsent', key), recording);
      return key;
    },
    list: (shelf) =>
      readdirSync(join(folder, shelf))
        .filter((name) => name.endsWith('.json'))
        .map((name) => basename(name, '.json'))
        .sort(),
    readUnsent: (key) => readFileSync(pathOf('unsent', key), 'utf8'),
    move: (key, from, to) => renameSync(pathOf(from, key), pathOf(to, key)),
    loadUploadCount: () => readJsonFile(countPath, z.int()) ?? 0,
    saveUploadCount: (count) => writeJsonFile(countPath, count),
  };
}
