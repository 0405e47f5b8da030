import {
  findRefusalInTurn,
  sortedUnique,
  toInstant,
  withRunRestored,
  withSkip,
} from '@smart-mattress/domain';
import type { AwayRange, IdentifiedSchedule, LocalDate, Occurrence } from '@smart-mattress/domain';

import { useTranslation } from '@/copy';
import { useMattress } from '@/hooks/useMattress';
import { useSaveEdit } from '@/hooks/useOutbox';
import { deviceEdits } from '@/store/deviceEdits';
import { serverNow } from '@/store/serverClock';
import { showToast } from '@/ui/Toast';

import { queueDrafts } from './outbox/queueDrafts';
import { intendedSchedules } from './outbox/scheduleItems';
import { openScheduleList } from './routes';
import { useScheduleOutbox } from './useScheduleOutbox';
import { useScheduleWords } from './useScheduleWords';

/** Edits of single runs. Each ends in a toast: with Undo, or with why it was not made. */
interface RunActions {
  /** Saves the drafts in order. `outcome` says what they set. */
  save(drafts: readonly IdentifiedSchedule[], outcome: string): Promise<void>;
  skip(run: Occurrence): Promise<void>;
  /** Lifts whatever keeps the run from happening: a skip, a holiday or the away range. */
  restore(run: Occurrence): Promise<void>;
  addDate(schedule: IdentifiedSchedule, date: LocalDate): Promise<void>;
  endAway(): Promise<void>;
}

/** `onEdit` is called as an edit begins, to close the sheet that would cover its toast. */
export function useRunActions(onEdit?: () => void): RunActions {
  const { t } = useTranslation();
  const words = useScheduleWords();
  const { outbox, readItems, stored, confirm } = useScheduleOutbox();
  const { linkId, utcOffsets, holidays, away } = useMattress();
  const { mutateAsync: saveDeviceEdit } = useSaveEdit(deviceEdits);

  /** True, after saying why, when the drafts cannot be saved. */
  function isRefused(drafts: readonly IdentifiedSchedule[]): boolean {
    const items = readItems();
    // A new edit would replace the refused one before the sleeper had decided on it.
    const undecided = items.find(
      ({ id, refusal }) => refusal && drafts.some((each) => each.id === id),
    );
    if (undecided) {
      showToast({
        message: t('schedules.truth.refused', { name: words.name(undecided) }),
        action: { label: t('schedules.truth.review'), onPress: openScheduleList },
      });
      return true;
    }
    const refusal = findRefusalInTurn(drafts, intendedSchedules(items), utcOffsets, serverNow());
    if (refusal)
      showToast({ message: t('schedules.notSaved', { reason: words.refusal(refusal) }) });
    return refusal !== null;
  }

  async function queueWithUndo(
    drafts: readonly IdentifiedSchedule[],
    outcome: string,
  ): Promise<void> {
    const { previous, undo } = await queueDrafts(outbox, readItems(), drafts);
    confirm(outcome, {
      label: t('common.undo'),
      onPress: () => isRefused(previous) || stored(undo()),
    });
  }

  async function save(drafts: readonly IdentifiedSchedule[], outcome: string): Promise<void> {
    onEdit?.();
    if (!isRefused(drafts)) await stored(queueWithUndo(drafts, outcome));
  }

  async function change(
    { scheduleId }: Occurrence,
    edit: (schedule: IdentifiedSchedule) => IdentifiedSchedule,
    outcome: string,
  ): Promise<void> {
    const item = readItems().find(({ id }) => id === scheduleId);
    if (item) await save([edit({ ...item, enabled: true })], outcome);
  }

  async function endAway(): Promise<void> {
    onEdit?.();
    const saveAway = (range: AwayRange | null): Promise<boolean> =>
      stored(saveDeviceEdit({ away: range, linkId }));
    if (await saveAway(null)) {
      confirm(t('schedules.away.ended'), {
        label: t('common.undo'),
        onPress: () => saveAway(away),
      });
    }
  }

  return {
    save,
    endAway,
    skip: (run) =>
      change(
        run,
        (schedule) => withSkip(schedule, run.date, true),
        t('schedules.once.skipSaved', { when: words.when(run.at) }),
      ),
    restore: (run) =>
      run.skip === 'away'
        ? endAway()
        : change(
            run,
            (schedule) => withRunRestored(schedule, run.date, holidays),
            words.setFor(run.type, run.at),
          ),
    addDate: (schedule, date) =>
      save(
        [
          withRunRestored(
            { ...schedule, enabled: true, dates: sortedUnique([...schedule.dates, date]) },
            date,
            holidays,
          ),
        ],
        words.setFor(schedule.type, toInstant(utcOffsets, date, schedule.time)),
      ),
  };
}
