import type { PushMessage, PushToken } from '@smart-mattress/contract';
import { QueryObserver } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import pLimit from 'p-limit';
import { Platform } from 'react-native';

import { collectPushMessages, deletePushToken, putPushToken } from '@/api/notifications';
import type { Member } from '@/store/member';

export interface PushGateway {
  /** Safe to repeat. */
  register(ownerId: string): Promise<void>;
  /** Returns how to stop. */
  onReceive(handler: (message: PushMessage) => void): () => void;
  unregister(): Promise<void>;
}

/** Kept among the member's documents, so signing out wipes it. The server's ends with the sign-in. */
const TOKEN_KEY = ['pushToken'] as const;
const PLATFORM = Platform.select<PushToken['platform']>({
  ios: 'ios',
  android: 'android',
  default: 'web',
});

/** Needs no vendor: it collects from our own server whenever the change feed says to. */
export function createLocalPushGateway({ client, queries }: Member): PushGateway {
  const readToken = (): PushToken | null | undefined => queries.getQueryData(TOKEN_KEY);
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
        queries.setQueryData(TOKEN_KEY, token);
        await putPushToken(client, token);
      }),
    onReceive(handler) {
      const observer = new QueryObserver(queries, {
        queryKey: ['notifications'],
        refetchOnMount: 'always',
        // It takes no signal: the server hands a message over once, so no answer may be dropped.
        async queryFn() {
          const { messages } = await collectPushMessages(client);
          messages.forEach((message) => handler(message));
          return null;
        },
      });
      return observer.subscribe(() => undefined);
    },
    unregister: () =>
      inTurn(async () => {
        if (!readToken()) return;
        await deletePushToken(client);
        queries.setQueryData(TOKEN_KEY, null);
      }),
  };
}
