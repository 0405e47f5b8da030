import type { Handlers } from '../http/addRoutes';
import { saveCheckIn } from './checkIns';
import { getComments } from './service';

export const coachHandlers = {
  'GET /comments': async (context, { callerId, query }, reply) => {
    const page = await getComments(context, callerId, query);
    if (page.pendingSessionIds.length > 0) reply.code(202);
    return page;
  },
  'POST /checkins': (context, { callerId, body }) => saveCheckIn(context, callerId, body),
} satisfies Partial<Handlers>;
