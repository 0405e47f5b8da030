import type { CommandAction } from '@smart-mattress/contract';
import { useIsMutating, useMutation } from '@tanstack/react-query';

import { useTranslation } from '@/copy';
import { useErrorText } from '@/hooks/useErrorText';
import { useSignedIn } from '@/hooks/useSignedIn';
import { DEVICE_KEY, HISTORY_KEY } from '@/store/queryKeys';
import { showToast } from '@/ui/Toast';

import { runCommand } from './runCommand';

type Kind = CommandAction['kind'];
type Payload<K extends Kind> = Extract<CommandAction, { kind: K }>['payload'];

interface CommandSender<K extends Kind> {
  send: (payload: Payload<K>) => void;
  /** True on every screen while a command of this kind is in flight. */
  isPending: boolean;
  /** What this screen asked for, until the mattress answers. */
  pendingPayload: Payload<K> | undefined;
  /** Why this screen's last command did not run, for a screen that covers the toast. */
  failure: string | null;
}

export function useCommand<K extends Kind>(kind: K, onAcked?: () => void): CommandSender<K> {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { client, queries } = useSignedIn();
  const mutationKey = ['command', kind];
  const mutation = useMutation({
    mutationKey,
    mutationFn: (action: CommandAction) => runCommand(client, action),
    async onSuccess(outcome) {
      if (outcome === 'acked') {
        // After an early ring, the history is what cancels the phone's notification.
        if (kind === 'stop') void queries.refetchQueries({ queryKey: HISTORY_KEY, type: 'active' });
        // The spinner stays until the reported state is here to replace it.
        await queries.refetchQueries({ queryKey: DEVICE_KEY });
        return onAcked?.();
      }
      const wasStopped = kind === 'setMotion' && outcome === 'failed' && isInFlight('stop');
      if (!wasStopped) showToast({ message: t(`control.${outcome}`) });
    },
    onError: (error) => showToast({ message: errorText(error) }),
  });

  function isInFlight(other: Kind): boolean {
    return queries.isMutating({ mutationKey: ['command', other] }) > 0;
  }

  function describeFailure(): string | null {
    if (mutation.error) return errorText(mutation.error);
    return mutation.data && mutation.data !== 'acked' ? t(`control.${mutation.data}`) : null;
  }

  return {
    failure: describeFailure(),
    send(payload) {
      if (!isInFlight(kind)) mutation.mutate({ kind, payload } as CommandAction);
    },
    isPending: useIsMutating({ mutationKey }) > 0,
    pendingPayload: mutation.isPending ? (mutation.variables.payload as Payload<K>) : undefined,
  };
}
