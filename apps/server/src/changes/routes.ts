import { changesAnswer, changesQuery } from '@smart-mattress/contract';

import type { Context } from '../context';
import { patienceOf, type Api } from '../http/api';
import { waitForChanges } from './service';

export function changeRoutes(app: Api, context: Context): void {
  app.get(
    '/changes',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Wait until there is something to read again',
        querystring: changesQuery,
        response: { 200: changesAnswer },
      },
    },
    ({ callerId, query }, reply) =>
      waitForChanges(context, callerId, query.cursor, patienceOf(reply, query.wait)),
  );
}
