import type { Connection } from '../database';

export function createCacheFormat1(connection: Connection): Promise<void> {
  return connection.execAsync(
    `CREATE TABLE documents (
       account_id TEXT NOT NULL, key TEXT NOT NULL, json TEXT NOT NULL, saved_at INTEGER NOT NULL,
       PRIMARY KEY (account_id, key));
     CREATE TABLE night_cursors (
       account_id TEXT PRIMARY KEY, cursor TEXT NOT NULL, is_complete INTEGER NOT NULL);
     CREATE TABLE nights (
       account_id TEXT NOT NULL, night_of TEXT NOT NULL, sessions TEXT NOT NULL,
       PRIMARY KEY (account_id, night_of));
     CREATE TABLE epochs (
       account_id TEXT NOT NULL, session_id TEXT NOT NULL, digest TEXT NOT NULL, json TEXT NOT NULL,
       PRIMARY KEY (account_id, session_id));
     CREATE TABLE comments (
       account_id TEXT NOT NULL, night_of TEXT NOT NULL, json TEXT NOT NULL,
       PRIMARY KEY (account_id, night_of))`,
  );
}
