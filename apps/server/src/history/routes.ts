import type { Handlers } from '../http/addRoutes';
import { getHistory } from './service';

export const historyHandlers = {
  'GET /schedules/history': (context, { callerId }) => getHistory(context, callerId),
} satisfies Partial<Handlers>;
