import { pushMessages, pushToken, pushTokenRequest } from '@smart-mattress/contract';

import type { Context } from '../context';
import { NO_CONTENT, type Api } from '../http/api';
import { tokenHashOf } from '../http/tokenHashOf';
import { collectMessages, endNotifications, savePushToken } from './service';

export function notificationRoutes(app: Api, context: Context): void {
  app.put(
    '/push-token',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Register this sign-in for notifications',
        body: pushTokenRequest,
        response: { 200: pushToken },
      },
    },
    (request) => savePushToken(context, request.callerId, tokenHashOf(request), request.body),
  );

  app.delete(
    '/push-token',
    {
      config: { access: 'member' },
      schema: { summary: 'End notifications for this sign-in', response: NO_CONTENT },
    },
    async (request, reply) => {
      await endNotifications(context, tokenHashOf(request));
      return reply.code(204).send();
    },
  );

  app.post(
    '/notifications/collect',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Take the notifications that wait for this sign-in',
        response: { 200: pushMessages },
      },
    },
    (request) => collectMessages(context, tokenHashOf(request)),
  );
}
