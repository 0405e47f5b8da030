import type { Access } from '@smart-mattress/contract';
import { SECOND_MS } from '@smart-mattress/domain';
import type { FastifyReply } from 'fastify';

import type { MattressRow } from '../db/schema';
import type { WaitLimit } from '../db/wakeups';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    /** The account's id on a phone's route, and the mattress's on a controller's. */
    callerId: string;
    /** On a controller's route, its mattress as it was when the call came. */
    mattress: MattressRow | null;
  }
}

export function waitLimitOf(reply: FastifyReply, seconds: number): WaitLimit {
  return { ms: seconds * SECOND_MS, onHangUp: (listener) => reply.raw.once('close', listener) };
}
