import { useMattress } from '@/hooks/useMattress';
import { useNow } from '@/hooks/useNow';

import { alarmStateOf, type AlarmState } from './alarmStateOf';

/** Null when no alarm is ringing, resting or snoozed. */
export function useAlarmState(): AlarmState | null {
  return alarmStateOf(useMattress(), useNow());
}
