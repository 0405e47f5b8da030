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

/** Who may call a route. `signedIn` lets a lapsed member in; `member` does not. */
export type Access = 'public' | 'signedIn' | 'member' | 'controller' | 'backOffice';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    /** The account's id on a phone's route, and the mattress's on a controller's. */
    callerId: string;
  }
}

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
