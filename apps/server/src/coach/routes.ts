import { checkIn, checkInRequest } from '@smart-mattress/contract';

import type { Context } from '../context';
import type { Api } from '../http/api';
import { saveCheckIn } from './checkIns';

export function coachRoutes(app: Api, context: Context): void {
  app.post(
    '/checkins',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Rate a morning; one rating is kept for each date',
        body: checkInRequest,
        response: { 200: checkIn },
      },
    },
    ({ callerId, body }) => saveCheckIn(context, callerId, body),
  );
}
