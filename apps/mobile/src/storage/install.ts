import AsyncStorage from '@react-native-async-storage/async-storage';

import { wipeCache } from './cacheDatabase';
import type { Database } from './database';

// iOS backs up the databases and not async-storage, so a restored phone lacks this key.
const KEY = 'installed';

export function markInstall(): Promise<void> {
  return AsyncStorage.setItem(KEY, 'true');
}

/** A backup's outbox may hold a delete from long ago, and its cache an alarm that is long gone. */
export async function wipeIfRestored(outbox: Database, cache: Database): Promise<void> {
  if ((await AsyncStorage.getItem(KEY)) !== null) return;
  await outbox.write((connection) => connection.runAsync('DELETE FROM queues'));
  await wipeCache(cache, null);
  await markInstall();
}
