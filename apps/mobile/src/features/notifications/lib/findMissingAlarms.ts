import { comparePlans, DAY_MS, type Occurrence } from '@smart-mattress/domain';

import type { Plans } from '@/features/schedules/lib/plansOf';

export interface MissingAlarm extends Occurrence {
  /** The server would not take it, so the phone will not notify of it either. */
  isRefused: boolean;
}

/** The alarms of the next 24 hours that the sleeper asked for and the mattress does not hold. */
export function findMissingAlarms({ items, wanted, held, now }: Plans): MissingAlarm[] {
  return comparePlans({ ...wanted, schedules: items }, held, now)
    .missing.filter(({ type, at }) => type === 'alarm' && at <= now + DAY_MS)
    .map((run) => ({
      ...run,
      isRefused: items.some(({ id, state }) => id === run.scheduleId && state === 'refused'),
    }));
}
