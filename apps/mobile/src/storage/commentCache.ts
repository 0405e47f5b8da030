import type { CoachComment, CommentsPage } from '@smart-mattress/contract';
import type { LocalDate } from '@smart-mattress/domain';

import type { Database } from './database';

/** The comments that this phone has seen, for one account. With no `until`, from the newest. */
export interface CommentCache {
  read(until: LocalDate | undefined, limit: number): Promise<CoachComment[]>;
  /** Takes the place of all that is kept for the nights that the page spans. */
  savePage(until: LocalDate | undefined, page: CommentsPage): Promise<void>;
}

const LAST_DATE = '9999-12-31';

export function createCommentCache(database: Database, accountId: string): CommentCache {
  return {
    async read(until, limit) {
      const rows = await database.read((connection) =>
        connection.getAllAsync<{ json: string }>(
          'SELECT json FROM comments WHERE account_id = ? AND night_of <= ? ORDER BY night_of DESC LIMIT ?',
          accountId,
          until ?? LAST_DATE,
          limit,
        ),
      );
      return rows.map(({ json }) => JSON.parse(json));
    },
    savePage: (until, { comments, next }) =>
      database.write(async (connection) => {
        await connection.runAsync(
          'DELETE FROM comments WHERE account_id = ? AND night_of BETWEEN ? AND ?',
          accountId,
          next === null ? '' : comments.at(-1)!.nightOf,
          until ?? LAST_DATE,
        );
        await connection.runAsync(
          `INSERT INTO comments SELECT ?, json_extract(value, '$.nightOf'), value FROM json_each(?)`,
          accountId,
          JSON.stringify(comments),
        );
      }),
  };
}
