import { z } from 'zod';

import { motionProgram } from './devices';
import { id, instant, intensity, level } from './primitives';

export const commandAction = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('setMotion'),
    payload: z.object({ program: motionProgram, intensity: intensity.optional() }),
  }),
  z.object({
    kind: z.literal('setHeater'),
    payload: z.object({ on: z.boolean(), level: level.optional() }),
  }),
  z.object({
    kind: z.literal('stop'),
    payload: z.object({ snoozeMin: z.int().min(1).max(60).optional() }).default({}),
  }),
]);
export type CommandAction = z.infer<typeof commandAction>;

export const commandRequest = commandAction.and(z.object({ expiresAt: instant.optional() }));
export type CommandRequest = z.input<typeof commandRequest>;

export const command = commandAction.and(
  z.object({
    id,
    deviceId: id,
    status: z.enum(['pending', 'acked', 'failed', 'timeout']),
    sentAt: instant,
    expiresAt: instant,
    ackedAt: instant.nullable(),
  }),
);
export type Command = z.infer<typeof command>;

export const commandQuery = z.object({ wait: z.coerce.number().min(0).max(1).default(0) });
