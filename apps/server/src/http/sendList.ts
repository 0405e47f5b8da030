import { setImmediate } from 'node:timers/promises';

import type { FastifyReply } from 'fastify';

/**
 * Answers `{ [key]: items }`, letting other requests in after each item. Made and written in one
 * go, a list of megabytes would hold them all up.
 */
export async function sendList<Key extends string, Item>(
  reply: FastifyReply,
  key: Key,
  items: Iterable<Item>,
  serialize: (item: Item) => string,
): Promise<Record<Key, Item[]>> {
  const parts: Buffer[] = [];
  for (const item of items) {
    parts.push(Buffer.from((parts.length > 0 ? ',' : '') + serialize(item)));
    await setImmediate();
  }
  const body = Buffer.concat([Buffer.from(`{"${key}":[`), ...parts, Buffer.from(']}')]);
  // Fastify takes a returned reply to mean that the answer has been sent.
  return reply.type('application/json; charset=utf-8').send(body) as never;
}
