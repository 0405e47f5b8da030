import { SECOND_MS } from '@smart-mattress/domain';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  FastifyReply,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';

import type { Patience } from '../db/wakeups';

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export const NO_CONTENT = { 204: z.undefined().describe('Done') };

export function patienceOf(reply: FastifyReply, seconds: number): Patience {
  return { ms: seconds * SECOND_MS, onHangUp: (listener) => reply.raw.once('close', listener) };
}
