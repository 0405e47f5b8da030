import type { Handlers } from '../http/addRoutes';
import { tokenHashOf } from '../http/tokenHashOf';
import { collectMessages, endNotifications, savePushToken } from './service';

export const notificationHandlers = {
  'PUT /push-token': (context, request) =>
    savePushToken(context, request.callerId, tokenHashOf(request), request.body),
  'DELETE /push-token': (context, request) => endNotifications(context, tokenHashOf(request)),
  'POST /notifications/collect': (context, request) =>
    collectMessages(context, request.callerId, tokenHashOf(request)),
} satisfies Partial<Handlers>;
