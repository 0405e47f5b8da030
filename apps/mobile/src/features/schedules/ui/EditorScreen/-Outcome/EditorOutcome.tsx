import { findRefusal, nearestFreeTime, NEW_SCHEDULE_ID } from '@smart-mattress/domain';
import type {
  IdentifiedSchedule,
  Instant,
  SchedulePlan,
  ScheduleRefusal,
  TimeOfDay,
} from '@smart-mattress/domain';
import type { ReactElement } from 'react';

import { useTranslation } from '@/copy';
import type { IAction } from '@/ui/Button';
import { Notice } from '@/ui/Notice';

import { withDaysOf } from '../../../lib/editorValues';
import { useScheduleWords } from '../../../lib/useScheduleWords';
import { OutcomeCard } from '../../OutcomeCard';

interface IEditorOutcomeProps {
  draft: IdentifiedSchedule;
  refusal: ScheduleRefusal | null;
  wanted: SchedulePlan;
  now: Instant;
  onPickTime: (time: TimeOfDay) => void;
  /** Saves another schedule, which has taken the draft's days, in place of the draft. */
  onMerge: (merged: IdentifiedSchedule) => void;
}

/** What saving would do, or why it cannot be done and what can. */
export function EditorOutcome(props: IEditorOutcomeProps): ReactElement {
  const { draft, refusal, wanted, now, onPickTime, onMerge } = props;
  const { t } = useTranslation();
  const words = useScheduleWords();
  if (!refusal) return <OutcomeCard title={words.outcome(draft)} />;

  function findWayOut(): IAction | undefined {
    const isNewDuplicate = refusal?.code === 'schedule_duplicate' && draft.id === NEW_SCHEDULE_ID;
    const merged = isNewDuplicate && withDaysOf(refusal.other, draft);
    if (merged && !findRefusal(merged, wanted.schedules, wanted.calendar.utcOffsets, now)) {
      return { label: t('schedules.refusal.addDays'), onPress: () => onMerge(merged) };
    }
    const time = nearestFreeTime(draft, wanted.schedules, wanted.calendar.utcOffsets, now);
    if (!time) return undefined;
    return { label: t('schedules.refusal.useTime', { time }), onPress: () => onPickTime(time) };
  }

  return <Notice tone="problem" message={words.refusal(refusal)} action={findWayOut()} />;
}
