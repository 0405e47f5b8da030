import { EPOCH_MS, LONGEST_WAKE_WINDOW_MS, MINUTE_MS, type Instant } from '@smart-mattress/domain';
import { ringsNow } from '@smart-mattress/domain';

import { startAlarm } from './alarms';
import { endTimers } from './heat';
import type { Memory } from './memory';
import { isHandled } from './runs';
import { listPlanned } from './timetable';

/**
 * Rings an alarm inside its wake window if the epoch just recorded is a good moment. Somebody who
 * has not slept since setting it, or since an earlier alarm, is not stirring but still awake.
 */
export function ringIfStirring(memory: Memory, now: Instant): Memory {
  const { plan, recording, hasSlept, alarms } = memory;
  if (!recording || !hasSlept || alarms.length > 0) return memory;
  // Only the next alarm, so that a later one that was set as a fallback is still there for it.
  const next = listPlanned(plan, now, now + LONGEST_WAKE_WINDOW_MS).find(
    (run) => run.type === 'alarm' && !isHandled(memory, run),
  );
  if (!next || next.at - now > next.wakeWindowMin * MINUTE_MS) return memory;
  const epochsLeft = Math.ceil((next.at - now) / EPOCH_MS);
  if (!ringsNow(recording.stages, epochsLeft, recording.movement)) return memory;
  return startAlarm(endTimers(memory, 'earlyAlarm', now), next, 'stirring', now);
}
