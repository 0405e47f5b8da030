import { ROUTES } from '@smart-mattress/contract';
import type { ParsedRequest, Route, RouteAnswer, RouteName } from '@smart-mattress/contract';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';

import type { Context } from '../context';
import { CallerQueues } from './CallerQueues';

export type Handlers = {
  [R in RouteName]: (
    context: Context,
    request: FastifyRequest & ParsedRequest<R>,
    reply: FastifyReply,
  ) => Promise<RouteAnswer<R>>;
};

const NO_CONTENT = z.undefined().describe('Done');

/** Writes take locks, and a read with a query is of a range or a page. A long poll only waits. */
function isCostly(method: string, { access, query }: Route): boolean {
  if (access === 'public' || access === 'backOffice') return false;
  return query instanceof z.ZodObject ? !('wait' in query.shape) : method !== 'GET';
}

/** Serves each route of the contract with its handler. */
export function addRoutes(app: FastifyInstance, context: Context, handlers: Handlers): void {
  // Kept apart, so that a member's Stop does not wait for their own reads.
  const [reads, writes] = [new CallerQueues(), new CallerQueues()];
  for (const [name, route] of Object.entries<Route>(ROUTES)) {
    const [method, url] = name.split(' ') as [string, string];
    const { summary, access, params, query, body, answer = NO_CONTENT } = route;
    const status = route.answer ? 200 : 204;
    const handle = handlers[name as RouteName];
    const queues = isCostly(method, route) && (method === 'GET' ? reads : writes);
    app.route({
      method,
      url,
      config: { access },
      compress: route.isCompressed && { threshold: 1024 },
      schema: {
        summary,
        // Fastify warns of a part that is present but undefined.
        ...(params && { params }),
        ...(query && { querystring: query }),
        ...(body && { body }),
        response: { [status]: answer, [route.otherStatus ?? status]: answer },
      },
      handler(request, reply) {
        const work = (): Promise<unknown> => handle(context, request as never, reply.code(status));
        return queues ? queues.run(request.callerId, work) : work();
      },
    });
  }
}
