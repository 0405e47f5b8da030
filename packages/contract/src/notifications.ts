import { z } from 'zod';

import { id, localDate } from './primitives';
import type { RouteTable } from './route';

export const pushTokenRequest = z.object({
  token: id,
  platform: z.enum(['ios', 'android', 'web']),
});
export type PushTokenRequest = z.input<typeof pushTokenRequest>;

export const pushToken = pushTokenRequest.extend({ ownerId: id });
export type PushToken = z.infer<typeof pushToken>;

/** It carries no words and no sleep data: the phone words it in its own language. */
export const pushMessage = z.object({ kind: z.literal('reportReady'), nightOf: localDate });
export type PushMessage = z.infer<typeof pushMessage>;

export const pushMessages = z.object({ messages: z.array(pushMessage) });
export type PushMessages = z.infer<typeof pushMessages>;

export const NOTIFICATION_ROUTES = {
  'PUT /push-token': {
    summary: 'Register this sign-in for notifications',
    access: 'member',
    body: pushTokenRequest,
    answer: pushToken,
  },
  'DELETE /push-token': { summary: 'End notifications for this sign-in', access: 'member' },
  'POST /notifications/collect': {
    summary: 'Take the notifications that wait for this sign-in',
    access: 'member',
    answer: pushMessages,
  },
} satisfies RouteTable;
