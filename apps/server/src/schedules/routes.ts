import type { Handlers } from '../http/addRoutes';
import {
  createSchedule,
  deleteSchedule,
  getSchedules,
  getUpcoming,
  updateSchedule,
} from './service';

export const scheduleHandlers = {
  'GET /schedules': (context, { callerId }) => getSchedules(context, callerId),
  'POST /schedules': async (context, { callerId, body }, reply) => {
    const { saved, isNew } = await createSchedule(context, callerId, body);
    if (isNew) reply.code(201);
    return saved;
  },
  'PUT /schedules/:id': (context, { callerId, params, body }) =>
    updateSchedule(context, callerId, params.id, body),
  'DELETE /schedules/:id': (context, { callerId, params }) =>
    deleteSchedule(context, callerId, params.id),
  'GET /schedules/upcoming': (context, { callerId, query }) =>
    getUpcoming(context, callerId, Date.parse(query.from), Date.parse(query.to)),
} satisfies Partial<Handlers>;
