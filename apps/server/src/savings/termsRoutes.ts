import { savingsTerms } from '@smart-mattress/contract';

import type { Context } from '../context';
import type { Api } from '../http/api';
import { readTerms } from './terms';

export function savingsTermsRoutes(app: Api, { db }: Context): void {
  app.get(
    '/savings',
    {
      config: { access: 'member' },
      schema: {
        summary: 'The monthly goals and away ranges that savings are measured against',
        response: { 200: savingsTerms },
      },
    },
    ({ callerId }) => readTerms(db, callerId),
  );
}
