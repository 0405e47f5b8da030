import type { PushMessage, PushToken } from '@smart-mattress/contract';
import { QueryObserver } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import pLimit from 'p-limit';
import { Platform } from 'react-native';

import type { Client } from '@/api/client';
import { usePreferences } from '@/store/preferences';
import type { SignedIn } from '@/store/signedIn';

export interface PushGateway {
  /** Safe to repeat. */
  register(ownerId: string): Promise<void>;
  /** Returns how to stop. */
  onReceive(handler: (message: PushMessage) => void): () => void;
  unregister(): Promise<void>;
}

const PLATFORM = Platform.select<PushToken['platform']>({
  ios: 'ios',
  android: 'android',
  default: 'web',
});

/** It takes no signal: the server hands a message over once, so no answer may be dropped. */
export async function collectMessages(client: Client): Promise<PushMessage[]> {
  return (await client('POST /notifications/collect', {})).messages;
}

/** Needs no vendor: it collects from our own server whenever the change feed says to. */
export function createLocalPushGateway({ client, queries }: SignedIn): PushGateway {
  const readToken = (): PushToken | null => usePreferences.getState().pushToken;
  // Otherwise a quick off and on could reach the server as on and off.
  const inTurn = pLimit(1);

  return {
    register: (ownerId) =>
      inTurn(async () => {
        const token: PushToken = readToken() ?? {
          ownerId,
          token: randomUUID(),
          platform: PLATFORM,
        };
        usePreferences.setState({ pushToken: token });
        await client('PUT /push-token', { body: token });
      }),
    onReceive(handler) {
      const observer = new QueryObserver(queries, {
        queryKey: ['notifications'],
        refetchOnMount: 'always',
        async queryFn() {
          for (const message of await collectMessages(client)) handler(message);
          return null;
        },
      });
      return observer.subscribe(() => undefined);
    },
    unregister: () =>
      inTurn(async () => {
        if (!readToken()) return;
        await client('DELETE /push-token', {});
        usePreferences.setState({ pushToken: null });
      }),
  };
}
