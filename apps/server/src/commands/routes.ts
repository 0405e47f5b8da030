import { command, commandQuery, commandRequest, idParams } from '@smart-mattress/contract';

import type { Context } from '../context';
import { patienceOf, type Api } from '../http/api';
import { sendCommand, waitForCommand } from './service';

export function commandRoutes(app: Api, context: Context): void {
  app.post(
    '/device/commands',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Send a command to the mattress',
        body: commandRequest,
        response: { 200: command },
      },
    },
    ({ callerId, body }) => sendCommand(context, callerId, body),
  );

  app.get(
    '/device/commands/:id',
    {
      config: { access: 'member' },
      schema: {
        summary: 'A command and its status',
        params: idParams,
        querystring: commandQuery,
        response: { 200: command },
      },
    },
    ({ callerId, params, query }, reply) =>
      waitForCommand(context, callerId, params.id, patienceOf(reply, query.wait)),
  );
}
