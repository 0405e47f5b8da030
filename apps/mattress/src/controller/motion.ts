import type { DeviceState } from '@smart-mattress/contract';
import { MOTION_RUN_MS, STRENGTH_TRIAL_MS, type Instant } from '@smart-mattress/domain';

import type { Memory } from './memory';

/** A change of intensity keeps the program's end time. */
export function setMotion(
  memory: Memory,
  payload: { program: DeviceState['motionProgram']; intensity?: number },
  now: Instant,
): Memory {
  const { program, intensity = memory.intensity } = payload;
  if (program === memory.motion?.program) return { ...memory, intensity };
  const motion = { program, startedAt: now, endsAt: now + MOTION_RUN_MS };
  return { ...memory, intensity, motion: program === 'none' ? null : motion };
}

export function startStrengthTrial(memory: Memory, level: number, now: Instant): Memory {
  return { ...memory, strengthTrial: { level, startedAt: now, endsAt: now + STRENGTH_TRIAL_MS } };
}

export function endMotion(memory: Memory): Memory {
  return { ...memory, motion: null, strengthTrial: null };
}

export function advanceMotion(memory: Memory, now: Instant): Memory {
  const { motion, strengthTrial } = memory;
  return {
    ...memory,
    motion: motion && now < motion.endsAt ? motion : null,
    strengthTrial: strengthTrial && now < strengthTrial.endsAt ? strengthTrial : null,
  };
}
