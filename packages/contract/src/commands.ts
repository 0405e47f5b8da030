import { z } from 'zod';

import { motionProgram } from './devices';
import { id, idParams, instant, intensity, level } from './primitives';
import type { RouteTable } from './route';

const setMotion = z.object({
  kind: z.literal('setMotion'),
  payload: z.object({ program: motionProgram, intensity: intensity.optional() }),
});
const setHeater = z.object({
  kind: z.literal('setHeater'),
  payload: z.object({ on: z.boolean(), level: level.optional() }),
});
const tryStrength = z.object({ kind: z.literal('tryStrength'), payload: z.object({ level }) });
const stop = z.object({
  kind: z.literal('stop'),
  payload: z.object({ snoozeMin: z.int().min(1).max(60).optional() }).default({}),
});

export const commandAction = z.discriminatedUnion('kind', [
  setMotion,
  setHeater,
  tryStrength,
  stop,
]);
export type CommandAction = z.infer<typeof commandAction>;

/** Not `commandAction.and(…)`: in OpenAPI that becomes two closed objects that nothing fits. */
export function commandWith<Shape extends z.ZodRawShape>(
  shape: Shape,
): z.ZodType<
  CommandAction & z.output<z.ZodObject<Shape>>,
  z.input<typeof commandAction> & z.input<z.ZodObject<Shape>>
> {
  return z.discriminatedUnion('kind', [
    setMotion.extend(shape),
    setHeater.extend(shape),
    tryStrength.extend(shape),
    stop.extend(shape),
  ]) as never;
}

const commandRequest = commandWith({ expiresAt: instant.optional() });

export const command = commandWith({
  id,
  deviceId: id,
  status: z.enum(['pending', 'acked', 'failed', 'timeout']),
  sentAt: instant,
  expiresAt: instant,
  ackedAt: instant.nullable(),
});
export type Command = z.infer<typeof command>;

export const commandQuery = z.object({ wait: z.coerce.number<number>().min(0).max(1).default(0) });

export const COMMAND_ROUTES = {
  'POST /device/commands': {
    summary:
      'Send a command to the mattress. A lapsed member can stop it and switch the heater off',
    access: 'signedIn',
    body: commandRequest,
    answer: command,
  },
  'GET /device/commands/:id': {
    summary: 'A command and its status',
    access: 'signedIn',
    params: idParams,
    query: commandQuery,
    answer: command,
  },
} satisfies RouteTable;
