import { pageQuery, pointsPage } from '@smart-mattress/contract';

import type { Context } from '../context';
import type { Api } from '../http/api';
import { getPoints } from './service';

export function savingsRoutes(app: Api, context: Context): void {
  app.get(
    '/points',
    {
      config: { access: 'member' },
      schema: {
        summary: 'The balance and its entries, newest night first',
        querystring: pageQuery,
        response: { 200: pointsPage },
      },
    },
    ({ callerId, query }) => getPoints(context, callerId, query),
  );
}
