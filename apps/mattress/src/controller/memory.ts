import { commandAck, deliveredCommand, plan } from '@smart-mattress/contract';
import { motionProgram, refusedItem, scheduleEvent } from '@smart-mattress/contract';
import { z } from 'zod';

/** An occurrence that has started. `at` is its set time. */
const run = z.object({ scheduleId: z.string(), at: z.number(), level: z.number() });
export type Run = z.infer<typeof run>;

/** All that a controller keeps across a power cut, apart from its recordings. */
export const memorySchema = z.object({
  format: z.literal(1),
  seq: z.number(),
  /** Server time minus the hardware clock; null until the server has been heard. */
  clockOffset: z.number().nullable(),
  pairingCode: z.string().nullable(),
  /** With the previous revision in place of each refused item. */
  plan: plan.nullable(),
  refused: z.array(refusedItem),
  /** Whatever fell due up to here has been started or reported missed. */
  checkedUntil: z.number(),
  /** Keys of the latest occurrences that started, so that none starts again. */
  started: z.array(z.string()),
  /** Each rings from `from`, which a snooze moves ahead. */
  rings: z.array(run.extend({ from: z.number() })),
  timers: z.array(run),
  heaterLevel: z.number(),
  manualHeatEndsAt: z.number().nullable(),
  motion: z.object({ program: motionProgram, endsAt: z.number() }).nullable(),
  intensity: z.number(),
  commands: z.array(
    z.object({
      command: deliveredCommand,
      /** Null once it has run, or when it never will. */
      runsAt: z.number().nullable(),
      status: commandAck.shape.status,
      isReported: z.boolean(),
    }),
  ),
  /** Not yet confirmed by the server. */
  events: z.array(scheduleEvent),
});
export type Memory = z.infer<typeof memorySchema>;

export const FACTORY_MEMORY: Memory = {
  format: 1,
  seq: 0,
  clockOffset: null,
  pairingCode: null,
  plan: null,
  refused: [],
  checkedUntil: 0,
  started: [],
  rings: [],
  timers: [],
  heaterLevel: 1,
  manualHeatEndsAt: null,
  motion: null,
  intensity: 1,
  commands: [],
  events: [],
};

/** `save` is all or nothing, and durable when it returns. A saved value is never changed. */
export interface MemoryStore {
  load(): Memory | null;
  save(memory: Memory): void;
}
