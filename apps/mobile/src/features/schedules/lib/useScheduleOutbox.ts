import type { ScheduleList } from '@smart-mattress/contract';
import { randomUUID } from 'expo-crypto';

import { useTranslation } from '@/copy';
import { useMattress } from '@/hooks/useMattress';
import { useReachability } from '@/hooks/useReachability';
import { useSignedIn } from '@/hooks/useSignedIn';
import { serverNow } from '@/store/serverClock';
import type { IAction } from '@/ui/Button';
import { showToast } from '@/ui/Toast';

import { scheduleListKey } from './outbox/scheduleEdits';
import { scheduleItems, type ScheduleItem } from './outbox/scheduleItems';
import { createScheduleOutbox, type ScheduleOutbox } from './outbox/scheduleOutbox';

interface ScheduleOutboxAccess {
  outbox: ScheduleOutbox;
  readList(): ScheduleList | undefined;
  /** The items at this moment. An Undo is pressed long after the render that offered it. */
  readItems(): ScheduleItem[];
  /** Resolves to whether the edit reached the disk, and tells the sleeper when it did not. */
  stored(edit: Promise<unknown>): Promise<boolean>;
  /** Confirms an edit. `message` must say what was saved, and not what the mattress will do. */
  confirm(message: string, action?: IAction): void;
}

export function useScheduleOutbox(): ScheduleOutboxAccess {
  const { outbox, queries } = useSignedIn();
  const { t } = useTranslation();
  const { linkId, utcOffsets, online } = useMattress();
  const canReachMattress = useReachability() === 'online' && online;
  const readList = (): ScheduleList | undefined => queries.getQueryData(scheduleListKey(linkId));
  return {
    outbox: createScheduleOutbox(outbox, { linkId, utcOffsets }, randomUUID, serverNow),
    readList,
    readItems: () =>
      scheduleItems(readList()?.schedules ?? [], outbox.read('scheduleEdits'), linkId),
    stored: (edit) =>
      edit.then(
        () => true,
        () => {
          showToast({ message: t('errors.notStored') });
          return false;
        },
      ),
    confirm: (message, action) =>
      showToast({
        message: canReachMattress ? message : t('schedules.notThereYet', { message }),
        action,
      }),
  };
}
