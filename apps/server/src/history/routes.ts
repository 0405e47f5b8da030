import type { Handlers } from '../http/addRoutes';
import { getEvents, getHistory } from './service';

export const historyHandlers = {
  'GET /history': (context, { callerId, query }) => getHistory(context, callerId, query),
  'GET /schedules/history': (context, { callerId }) => getEvents(context, callerId),
} satisfies Partial<Handlers>;
