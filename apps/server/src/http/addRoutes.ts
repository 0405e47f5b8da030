import { ROUTES } from '@smart-mattress/contract';
import type { ParsedRequest, Route, RouteAnswer, RouteName } from '@smart-mattress/contract';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';

import type { Context } from '../context';

export type Handlers = {
  [R in RouteName]: (
    context: Context,
    request: FastifyRequest & ParsedRequest<R>,
    reply: FastifyReply,
  ) => Promise<RouteAnswer<R>>;
};

const NO_CONTENT = z.undefined().describe('Done');

/** Serves each route of the contract with its handler. */
export function addRoutes(app: FastifyInstance, context: Context, handlers: Handlers): void {
  for (const [name, route] of Object.entries<Route>(ROUTES)) {
    const [method, url] = name.split(' ') as [string, string];
    const { summary, access, params, query, body, answer = NO_CONTENT } = route;
    const status = route.answer ? 200 : 204;
    const handle = handlers[name as RouteName];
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
      handler: (request, reply) => handle(context, request as never, reply.code(status)),
    });
  }
}
