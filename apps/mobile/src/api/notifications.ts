import type { PushMessages, PushToken, PushTokenRequest } from '@smart-mattress/contract';

import type { Client } from './client';

export function putPushToken(client: Client, body: PushTokenRequest): Promise<PushToken> {
  return client('PUT', '/push-token', { body });
}

export function deletePushToken(client: Client): Promise<void> {
  return client('DELETE', '/push-token');
}

export function collectPushMessages(client: Client): Promise<PushMessages> {
  return client('POST', '/notifications/collect', { body: {} });
}
