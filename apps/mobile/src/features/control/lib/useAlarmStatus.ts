import { toIso } from '@smart-mattress/domain';

import { useTranslation } from '@/copy';

import type { AlarmState } from './alarmStateOf';
import { useMattressTime } from './useMattressTime';

/** Says what an alarm is doing, such as "Snoozed until 06:39". */
export function useAlarmStatus(): (state: AlarmState) => string {
  const { t } = useTranslation();
  const timeOf = useMattressTime();
  return ({ phase, ringsAgainAt }) => {
    if (phase === 'ringing' || phase === 'due') return t(`control.alarm.${phase}`);
    if (ringsAgainAt === null) return t('control.alarm.ending');
    return t(`control.alarm.${phase}`, { time: timeOf(toIso(ringsAgainAt)) });
  };
}
