import type { Handlers } from '../http/addRoutes';
import { waitLimitOf } from '../http/api';
import { sendCommand, waitForCommand } from './service';

export const commandHandlers = {
  'POST /device/commands': (context, { callerId, body }) => sendCommand(context, callerId, body),
  'GET /device/commands/:id': (context, { callerId, params, query }, reply) =>
    waitForCommand(context, callerId, params.id, waitLimitOf(reply, query.wait)),
} satisfies Partial<Handlers>;
