import type { Device } from '@smart-mattress/contract';
import type { Instant } from '@smart-mattress/domain';

/** Heat and motion end by themselves, also on a mattress that has not been heard from since. */
export function withoutEnded(device: Device, now: Instant): Device {
  const hasEnded = (endsAt: string | null): boolean =>
    endsAt !== null && Date.parse(endsAt) <= now && (device.lastSeenAt ?? '') <= endsAt;
  return {
    ...device,
    ...(hasEnded(device.heatEndsAt) && { heaterOn: false, heatEndsAt: null }),
    ...(hasEnded(device.motionEndsAt) && { motionProgram: 'none', motionEndsAt: null }),
  };
}
