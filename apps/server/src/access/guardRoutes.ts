import rateLimit from '@fastify/rate-limit';
import type { Access } from '@smart-mattress/contract';
import { MINUTE_MS } from '@smart-mattress/domain';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import type { TokenHolder } from '../accounts/queries';
import { findTokenHolder } from '../accounts/tokens';
import { ApiError } from '../ApiError';
import type { Context } from '../context';
import { hashSecret } from '../hashing';
import { addressOf } from '../http/addressOf';
import { tokenHashOf } from '../http/tokenHashOf';
import { findMattress } from '../mattresses/queries';
import { requireMembership } from '../requireMembership';

export interface AccessOptions {
  /** The back office's token. Its routes are off without one. */
  adminToken?: string;
  /** For each member, controller or back-office address, in each process. */
  rateLimitPerMinute?: number;
}

const DEFAULT_RATE_LIMIT = 1200;
const TRACKED_CALLERS = 50_000;

function unauthenticated(): ApiError {
  return new ApiError('unauthenticated', 'The token is missing, wrong or expired');
}

/** Checks each route's `config.access` before its body is read. A route without one stops the start. */
export async function guardRoutes(
  app: FastifyInstance,
  context: Context,
  { adminToken, rateLimitPerMinute = DEFAULT_RATE_LIMIT }: AccessOptions,
): Promise<void> {
  app.decorateRequest('callerId', '');
  app.decorateRequest('mattress', null);
  await app.register(rateLimit, {
    global: false,
    max: rateLimitPerMinute,
    timeWindow: MINUTE_MS,
    cache: TRACKED_CALLERS,
    keyGenerator: (request) => request.callerId,
  });
  const countRequest = app.createRateLimit();

  async function admit(request: FastifyRequest, callerId: string | undefined): Promise<void> {
    if (!callerId) throw unauthenticated();
    request.callerId = callerId;
    const count = await countRequest(request);
    if (!count.isAllowed && count.isExceeded) {
      throw new ApiError('too_many_attempts', `Over ${count.max} requests in a minute`, {
        retryAfterMs: count.ttl,
      });
    }
  }

  async function admitAccount(request: FastifyRequest): Promise<TokenHolder> {
    const holder = await findTokenHolder(context, tokenHashOf(request));
    await admit(request, holder?.id);
    await context.heartbeats.storeFor(request.callerId);
    return holder!;
  }

  const guards: Record<Access, (request: FastifyRequest) => Promise<unknown>> = {
    async public() {},
    signedIn: admitAccount,
    member: async (request) => requireMembership(await admitAccount(request)),
    async controller(request) {
      request.mattress =
        (await findMattress(context.db, 'secretHash', tokenHashOf(request))) ?? null;
      await admit(request, request.mattress?.id);
    },
    async backOffice(request) {
      if (!adminToken) throw new ApiError('not_found', 'The back office is off: set ADMIN_TOKEN');
      // Counted first, so that the limit also slows guessing.
      await admit(request, addressOf(request.ip));
      if (tokenHashOf(request) !== hashSecret(adminToken)) throw unauthenticated();
    },
  };

  app.addHook('onRoute', (route) => {
    const access = route.config?.access;
    if (!access) throw new Error(`${route.method} ${route.url} does not say who may call it`);
    route.onRequest = [guards[access], route.onRequest ?? []].flat();
  });
}
