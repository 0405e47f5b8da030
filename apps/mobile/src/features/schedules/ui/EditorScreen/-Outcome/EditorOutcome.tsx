import { nearestFreeTime } from '@smart-mattress/domain';
import type {
  IdentifiedSchedule,
  Instant,
  SchedulePlan,
  ScheduleRefusal,
  TimeOfDay,
} from '@smart-mattress/domain';
import type { ReactElement } from 'react';

import { useTranslation } from '@/copy';
import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';
import { Notice } from '@/ui/Notice';

import { useScheduleWords } from '../../../lib/useScheduleWords';

interface IEditorOutcomeProps {
  draft: IdentifiedSchedule;
  refusal: ScheduleRefusal | null;
  wanted: SchedulePlan;
  now: Instant;
  onPickTime: (time: TimeOfDay) => void;
}

/** What saving would do, or why it cannot be done. */
export function EditorOutcome(props: IEditorOutcomeProps): ReactElement {
  const { draft, refusal, wanted, now, onPickTime } = props;
  const { t } = useTranslation();
  const words = useScheduleWords();

  if (refusal) {
    const time = nearestFreeTime(draft, wanted.schedules, wanted.calendar.utcOffsets, now);
    const action = time
      ? { label: t('schedules.refusal.useTime', { time }), onPress: () => onPickTime(time) }
      : undefined;
    return <Notice tone="problem" message={words.refusal(refusal)} action={action} />;
  }

  return (
    <Card variant="wash" aria-live="polite">
      <AppText centered>{words.outcome(draft)}</AppText>
    </Card>
  );
}
