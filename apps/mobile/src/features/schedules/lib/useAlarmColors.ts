import type { IdentifiedSchedule } from '@smart-mattress/domain';

import { useIsDark } from '@/theme';
import { ALARM_COLORS, type AlarmColor } from '@/theme/alarmColors';

/** Each alarm's colour, by its id. They go in order of time, as the list does. */
export function useAlarmColors(schedules: readonly IdentifiedSchedule[]): Map<string, AlarmColor> {
  const colors = ALARM_COLORS[useIsDark() ? 'dark' : 'light'];
  return new Map(
    schedules
      .filter(({ type }) => type === 'alarm')
      .map(({ id }, index) => [id, colors[index % colors.length]!]),
  );
}
