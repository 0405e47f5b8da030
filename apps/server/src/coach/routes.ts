import { checkIn, checkInRequest, commentsPage, commentsQuery } from '@smart-mattress/contract';

import type { Context } from '../context';
import type { Api } from '../http/api';
import { saveCheckIn } from './checkIns';
import { getComments } from './service';

export function coachRoutes(app: Api, context: Context): void {
  app.get(
    '/comments',
    {
      config: { access: 'member' },
      schema: {
        summary: "The coach's comments, newest night first; 202 while any is on its way",
        querystring: commentsQuery,
        response: { 200: commentsPage, 202: commentsPage },
      },
    },
    async ({ callerId, query }, reply) => {
      const page = await getComments(context, callerId, query);
      return reply.code(page.pendingSessionIds.length > 0 ? 202 : 200).send(page);
    },
  );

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
