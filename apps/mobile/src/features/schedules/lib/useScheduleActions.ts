import type { ScheduleList } from '@smart-mattress/contract';
import { findRefusal, rearmed, withDatesFixed, withSkip } from '@smart-mattress/domain';
import type { Occurrence, ScheduleFields } from '@smart-mattress/domain';
import { randomUUID } from 'expo-crypto';

import { useTranslation } from '@/copy';
import { useMattress } from '@/hooks/useMattress';
import { useSignedIn } from '@/hooks/useSignedIn';
import { serverNow } from '@/store/serverClock';
import { showToast } from '@/ui/Toast';

import { scheduleListKey } from './outbox/scheduleEdits';
import { scheduleItems, type ScheduleItem } from './outbox/scheduleItems';
import { createScheduleOutbox, type EditTarget } from './outbox/scheduleOutbox';
import { openEditor } from './routes';
import { usePlans } from './usePlans';
import { useScheduleWords } from './useScheduleWords';

/** Each resolves to whether the edit is on disk, and has told the sleeper when it is not. */
interface ScheduleActions {
  /** With no target, adds a schedule. */
  save(target: EditTarget | null, fields: ScheduleFields): Promise<boolean>;
  setEnabled(item: ScheduleItem, enabled: boolean): Promise<boolean>;
  remove(item: ScheduleItem): Promise<boolean>;
  skip(run: Occurrence): Promise<boolean>;
  unskip(run: Occurrence): Promise<boolean>;
  /** Sends the item again on top of what the server has now: a retry, or "keep mine". */
  resend(item: ScheduleItem): Promise<boolean>;
  /** For a change to a schedule that another phone deleted. */
  addAgain(item: ScheduleItem): Promise<boolean>;
  discard(item: ScheduleItem): Promise<boolean>;
}

export function useScheduleActions(): ScheduleActions {
  const signedIn = useSignedIn();
  const words = useScheduleWords();
  const { t } = useTranslation();
  const { linkId, utcOffsets } = useMattress();
  const outbox = createScheduleOutbox(
    signedIn.outbox,
    { linkId, utcOffsets },
    randomUUID,
    serverNow,
  );
  const schedules = usePlans()?.wanted.schedules ?? [];

  function stored(edit: Promise<unknown>): Promise<boolean> {
    return edit.then(
      () => true,
      () => {
        showToast({ message: t('errors.notStored') });
        return false;
      },
    );
  }

  async function offerUndo(
    edit: Promise<boolean>,
    message: string,
    onPress: () => void,
  ): Promise<boolean> {
    const isStored = await edit;
    if (isStored) showToast({ message, action: { label: t('common.undo'), onPress } });
    return isStored;
  }

  /** Reads the item afresh, since an Undo comes long after the render that offered it. */
  async function setSkipped({ scheduleId, date }: Occurrence, skip: boolean): Promise<boolean> {
    const list = signedIn.queries.getQueryData<ScheduleList>(scheduleListKey(linkId));
    const items = scheduleItems(
      list?.schedules ?? [],
      signedIn.outbox.read('scheduleEdits'),
      linkId,
    );
    const item = items.find(({ id }) => id === scheduleId);
    return item !== undefined && stored(outbox.change(item, withSkip(item, date, skip)));
  }

  return {
    save: (target, fields) => stored(target ? outbox.change(target, fields) : outbox.add(fields)),
    async setEnabled(item, enabled) {
      const now = serverNow();
      const draft = enabled ? rearmed(item) : item;
      const fields = withDatesFixed({ ...draft, enabled }, utcOffsets, now);
      const { id } = item;
      const refusal = findRefusal({ ...fields, id }, schedules, utcOffsets, now);
      if (!refusal || !enabled) return stored(outbox.change(item, fields));
      const action = { label: t('schedules.list.edit'), onPress: () => openEditor(id) };
      showToast({ message: words.refusal(refusal), action });
      return false;
    },
    remove: (item) =>
      offerUndo(
        stored(outbox.remove(item.id)),
        t('schedules.list.deleted', { name: words.name(item) }),
        () => stored(outbox.add(item)),
      ),
    skip: (run) =>
      offerUndo(
        setSkipped(run, true),
        t('schedules.next.skipped', { when: words.when(run.at) }),
        () => setSkipped(run, false),
      ),
    unskip: (run) => setSkipped(run, false),
    resend: (item) => stored(outbox.change(item.saved ?? item, item)),
    addAgain: (item) => stored(outbox.add(item).then(() => outbox.discard(item.id))),
    discard: (item) => stored(outbox.discard(item.id)),
  };
}
