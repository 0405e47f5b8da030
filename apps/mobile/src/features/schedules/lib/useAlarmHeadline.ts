import { nextOfType, type Occurrence } from '@smart-mattress/domain';

import { useTranslation } from '@/copy';
import { useAlarmState } from '@/features/control/lib/useAlarmState';

import type { Plans } from './plansOf';
import { useMismatch } from './useMismatch';
import { useScheduleWords } from './useScheduleWords';

interface AlarmHeadline {
  /** Next alarm in 7 h 49 min */
  text: string;
  /** The alarm that it counts down to. */
  alarm: Occurrence | null;
}

/** Counts down to the alarm that the mattress holds, whatever has been asked for since. */
export function useAlarmHeadline(plans: Plans | null): AlarmHeadline | null {
  const { t } = useTranslation();
  const words = useScheduleWords();
  const mismatch = useMismatch(plans);
  const alarmState = useAlarmState();
  if (!plans) return null;
  const ringsAgainAt = alarmState?.ringsAgainAt;
  const asked = nextOfType(plans.wanted, 'alarm', plans.now);
  const alarm = nextOfType(plans.held, 'alarm', plans.now);
  if (ringsAgainAt && (!alarm || ringsAgainAt < alarm.at)) {
    const duration = words.countdown(ringsAgainAt)!;
    return { text: t('schedules.headline.soon', { duration }), alarm: null };
  }
  const isHeld = asked?.at === alarm?.at;
  if (!isHeld && !mismatch) {
    return { text: t('schedules.headline.sending'), alarm: null };
  }
  if (!alarm) return { text: t(`schedules.headline.${asked ? 'noneHeld' : 'none'}`), alarm };
  const duration = words.countdown(alarm.at);
  const text = duration
    ? t('schedules.headline.soon', { duration })
    : t('schedules.headline.later', { when: words.when(alarm.at) });
  return { text, alarm };
}
