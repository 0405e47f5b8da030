import { syncAnswer, syncQuery, syncRequest } from '@smart-mattress/contract';

import type { Context } from '../context';
import { patienceOf, type Api } from '../http/api';
import { sync } from './service';

export function controllerRoutes(app: Api, context: Context): void {
  app.post(
    '/controller/sync',
    {
      config: { access: 'controller' },
      schema: {
        summary: 'Report, then wait for commands or a new plan',
        querystring: syncQuery,
        body: syncRequest,
        response: { 200: syncAnswer },
      },
    },
    ({ callerId, body, query }, reply) =>
      sync(context, callerId, body, patienceOf(reply, query.wait)),
  );
}
