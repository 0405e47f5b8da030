import { afterAll, beforeAll, beforeEach } from 'vitest';

import { startServer, type ServerOptions } from '../index';
import { addMattress, addMember, addSleeper, ADMIN_TOKEN, callerOf } from './client';
import { createTestDatabase } from './database';

/** Monday 11 January 2027, 09:00 in Tokyo. */
export const START = '2027-01-11T09:00:00+09:00';

/** `sqliteFile` takes the place of `:memory:`, for a test that opens the database itself. */
type TestOptions = Partial<ServerOptions> & { sqliteFile?: string };

/** A real server on loopback, with an empty database and a clock that stands until it is moved. */
export async function startTestServer(options: TestOptions = {}) {
  let time = Date.parse(START);
  const clock = {
    now: () => time,
    set: (instant: string) => void (time = Date.parse(instant)),
    advance: (ms: number) => void (time += ms),
  };
  const own = options.database ? undefined : await createTestDatabase(options.sqliteFile);
  const database = options.database ?? own!.database;
  const server = await startServer({
    adminToken: ADMIN_TOKEN,
    rateLimitPerMinute: 1e9,
    now: clock.now,
    ...options,
    database,
  });
  const { url } = server;
  return {
    ...server,
    database,
    clock,
    stranger: callerOf(url),
    backOffice: callerOf(url, ADMIN_TOKEN),
    addMember: (fields?: object) => addMember(url, fields),
    addMattress: (serial?: string) => addMattress(url, serial),
    addSleeper: (timeZone?: string) => addSleeper(url, timeZone),
    async close() {
      await server.close();
      await own?.drop();
    },
  };
}
export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** One server for the file's tests, which keep apart by adding their own members. */
export function shareTestServer(options: TestOptions = {}) {
  const server = {} as TestServer;
  beforeAll(async () => void Object.assign(server, await startTestServer(options)));
  beforeEach(() => server.clock.set(START));
  afterAll(() => server.close());
  return server;
}
