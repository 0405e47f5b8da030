import {
  idParams,
  schedule,
  scheduleCreate,
  scheduleHistory,
  scheduleList,
  scheduleUpdate,
  upcomingAnswer,
  upcomingQuery,
} from '@smart-mattress/contract';

import type { Context } from '../context';
import { NO_CONTENT, type Api } from '../http/api';
import { getHistory } from './history';
import {
  createSchedule,
  deleteSchedule,
  getSchedules,
  getUpcoming,
  updateSchedule,
} from './service';

export function scheduleRoutes(app: Api, context: Context): void {
  app.get(
    '/schedules',
    {
      config: { access: 'member' },
      schema: {
        summary: 'What is saved, and what the mattress holds',
        response: { 200: scheduleList },
      },
    },
    ({ callerId }) => getSchedules(context, callerId),
  );

  app.post(
    '/schedules',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Add an alarm or heater timer',
        body: scheduleCreate,
        response: { 200: schedule, 201: schedule },
      },
    },
    async ({ callerId, body }, reply) => {
      const { saved, isNew } = await createSchedule(context, callerId, body);
      return reply.code(isNew ? 201 : 200).send(saved);
    },
  );

  app.put(
    '/schedules/:id',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Change a schedule',
        params: idParams,
        body: scheduleUpdate,
        response: { 200: schedule },
      },
    },
    ({ callerId, params, body }) => updateSchedule(context, callerId, params.id, body),
  );

  app.delete(
    '/schedules/:id',
    {
      config: { access: 'member' },
      schema: { summary: 'Delete a schedule for good', params: idParams, response: NO_CONTENT },
    },
    async ({ callerId, params }, reply) => {
      await deleteSchedule(context, callerId, params.id);
      return reply.code(204).send();
    },
  );

  app.get(
    '/schedules/upcoming',
    {
      config: { access: 'member' },
      schema: {
        summary: 'When the saved schedules run',
        querystring: upcomingQuery,
        response: { 200: upcomingAnswer },
      },
    },
    ({ callerId, query }) =>
      getUpcoming(context, callerId, Date.parse(query.from), Date.parse(query.to)),
  );

  app.get(
    '/schedules/history',
    {
      config: { access: 'member' },
      schema: { summary: 'What rang, warmed or was missed', response: { 200: scheduleHistory } },
    },
    ({ callerId }) => getHistory(context, callerId),
  );
}
