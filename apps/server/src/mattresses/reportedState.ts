import { deviceState, type DeviceState } from '@smart-mattress/contract';
import { isOnline, type Instant } from '@smart-mattress/domain';

import { EMPTY_REPORT, type LinkedMattress } from './mattress';

/** What the controller last said that it was doing, as far as this owner may rely on it. */
export function reportedStateOf(mattress: LinkedMattress, now: Instant): DeviceState {
  const state = deviceState.parse(JSON.parse(mattress.state));
  // Until it holds a plan of this link, its alarm is an earlier owner's.
  if (mattress.report === EMPTY_REPORT) state.alarm = null;
  if (!isOnline(mattress.lastSeenAt, now)) state.occupied = null;
  return state;
}
