import {
  findRefusal,
  isSpent,
  nextOccurrence,
  repeatOf,
  toStoredFields,
  withoutOnceDate,
  type ScheduleFields,
} from '@smart-mattress/domain';

import { useTranslation } from '@/copy';
import { useMattress } from '@/hooks/useMattress';
import { serverNow } from '@/store/serverClock';
import type { IAction } from '@/ui/Button';
import { hideToast, showToast, useToastStore } from '@/ui/Toast';

import { intendedSchedules, type ScheduleItem } from './outbox/scheduleItems';
import type { EditTarget } from './outbox/scheduleOutbox';
import { openEditor } from './routes';
import { useRunActions } from './useRunActions';
import { useScheduleOutbox } from './useScheduleOutbox';
import { useScheduleWords } from './useScheduleWords';

/** Edits of whole schedules. Each resolves to whether it is on disk, and has said so when not. */
interface ScheduleActions {
  /** With no target, adds a schedule. */
  save(target: EditTarget | null, fields: ScheduleFields): Promise<boolean>;
  setEnabled(item: ScheduleItem, enabled: boolean): Promise<boolean>;
  remove(item: ScheduleItem): Promise<boolean>;
  /** Sends the item again on top of what the server has now: a retry, or "keep mine". */
  resend(item: ScheduleItem): Promise<boolean>;
  /** For a change to a schedule that another phone deleted. */
  addAgain(item: ScheduleItem): Promise<boolean>;
  discard(item: ScheduleItem): Promise<boolean>;
}

/** What each Undo of a delete brings back, so that the next delete's Undo can include it. */
const deletedByUndo = new WeakMap<IAction, ScheduleFields[]>();

export function useScheduleActions(): ScheduleActions {
  const { t } = useTranslation();
  const words = useScheduleWords();
  const mattress = useMattress();
  const { skip } = useRunActions();
  const { outbox, readList, readItems, stored, confirm } = useScheduleOutbox();
  const { utcOffsets } = mattress;

  async function save(target: EditTarget | null, fields: ScheduleFields): Promise<boolean> {
    const isStored = await stored(target ? outbox.change(target, fields) : outbox.add(fields));
    if (isStored) confirm(t('schedules.saved', { outcome: words.outcome(fields) }));
    return isStored;
  }

  async function switchOn(item: ScheduleItem): Promise<boolean> {
    const { id } = item;
    const now = serverNow();
    const dated = isSpent(item, utcOffsets, now) ? withoutOnceDate(item) : item;
    const skipDates = repeatOf(item) === 'once' ? [] : item.skipDates;
    const draft = {
      ...toStoredFields({ ...dated, skipDates, enabled: true }, utcOffsets, now),
      id,
    };
    const refusal = findRefusal(draft, intendedSchedules(readItems()), utcOffsets, now);
    if (!refusal && !isSpent(draft, utcOffsets, now)) return save(item, draft);
    showToast({
      message: refusal ? words.refusal(refusal) : t('schedules.editor.problem.noDates'),
      action: { label: t('schedules.list.edit'), onPress: () => openEditor(id) },
    });
    return false;
  }

  async function switchOff(item: ScheduleItem): Promise<boolean> {
    const next = nextOccurrence([item], mattress, serverNow());
    hideToast();
    const isStored = await stored(outbox.change(item, { ...item, enabled: false }));
    if (isStored && next && nextOccurrence([item], mattress, next.at)) {
      const action = { label: t('schedules.list.onlyNextTime'), onPress: () => skip(next) };
      confirm(t('schedules.list.switchedOff'), action);
    }
    return isStored;
  }

  /** The version that really ran: a refused edit of it never did. */
  function runningVersionOf(item: ScheduleItem): ScheduleFields {
    if (item.state === 'error') return readList()?.held.find(({ id }) => id === item.id) ?? item;
    return item.state === 'refused' ? (item.saved ?? item) : item;
  }

  async function remove(item: ScheduleItem): Promise<boolean> {
    const version = runningVersionOf(item);
    if (!(await stored(outbox.remove(item.id)))) return false;
    const shownAction = useToastStore.getState().toast?.action;
    const deleted = [...((shownAction && deletedByUndo.get(shownAction)) ?? []), version];
    const undo = {
      label: t('common.undo'),
      onPress: () => stored(Promise.all(deleted.map((fields) => outbox.add(fields)))),
    };
    deletedByUndo.set(undo, deleted);
    confirm(
      deleted.length > 1
        ? t('schedules.list.deletedSeveral', { total: deleted.length })
        : t('schedules.list.deleted', { name: words.name(version) }),
      undo,
    );
    return true;
  }

  return {
    save,
    remove,
    setEnabled: (item, enabled) => (enabled ? switchOn(item) : switchOff(item)),
    resend: (item) => stored(outbox.change(item.saved ?? item, item)),
    addAgain: (item) => stored(outbox.add(item).then(() => outbox.discard(item.id))),
    discard: (item) => stored(outbox.discard(item.id)),
  };
}
