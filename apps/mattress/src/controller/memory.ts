import { commandAck, deliveredCommand, plan } from '@smart-mattress/contract';
import { motionProgram, refusedItem, scheduleEvent } from '@smart-mattress/contract';
import { RUN_CAUSES, RUN_ENDINGS, SCHEDULE_TYPES } from '@smart-mattress/domain';
import { z } from 'zod';

/** An occurrence that has started or was missed. `at` is its set time. */
const run = z.object({
  eventId: z.string(),
  kind: scheduleEvent.shape.kind,
  type: z.enum(SCHEDULE_TYPES),
  scheduleId: z.string(),
  label: z.string().nullable(),
  at: z.number(),
  level: z.number(),
  startedAt: z.number().nullable(),
  cause: z.enum(RUN_CAUSES).nullable(),
  snoozes: z.number(),
  endedAt: z.number().nullable(),
  ending: z.enum(RUN_ENDINGS).nullable(),
  /** Whether the server has confirmed the run as it now stands. */
  isReported: z.boolean(),
});
export type Run = z.infer<typeof run>;

const alarm = run.extend({
  startedAt: z.number(),
  /** The run's own date, which a skip goes by. */
  date: z.string(),
  /** Where its rings and rests are counted from. A snooze moves it ahead. */
  triesFrom: z.number(),
  /** Whether the sensor has found somebody in the bed during this alarm. */
  wasOccupied: z.boolean(),
  /** Switched off, skipped or deleted since it began. It ends as soon as it is not ringing. */
  isWithdrawn: z.boolean(),
});
export type Alarm = z.infer<typeof alarm>;

/** Heat or motion that ends by itself. */
const period = z.object({ startedAt: z.number(), endsAt: z.number() });
export type Period = z.infer<typeof period>;

const sensedRecording = z.object({
  inBedAt: z.number(),
  stages: z.string(),
  movement: z.array(z.number()),
  simulated: z.boolean(),
  planVersion: z.string().optional(),
});
export type SensedRecording = z.infer<typeof sensedRecording>;

/** All that a controller keeps across a power cut, apart from its finished recordings. */
export const memorySchema = z.object({
  format: z.literal(2),
  seq: z.number(),
  /** The controller's time minus the hardware clock, as of the save. */
  clockOffset: z.number(),
  pairingCode: z.string().nullable(),
  /** With the previous revision in place of each refused item. */
  plan: plan.nullable(),
  refused: z.array(refusedItem),
  /** The time of the last step. Whatever fell due up to here has started or was missed. */
  checkedUntil: z.number(),
  alarms: z.array(alarm),
  timers: z.array(run.extend(period.shape)),
  /** The latest runs that are over, kept so that none starts again, and all unreported ones. */
  pastRuns: z.array(run),
  manualHeat: period.nullable(),
  /** The level last chosen by hand. */
  heaterLevel: z.number(),
  /** Whether that level overrides the timers. It does until the heater goes off. */
  isLevelByHand: z.boolean(),
  motion: period.extend({ program: motionProgram }).nullable(),
  intensity: z.number(),
  strengthTrial: period.extend({ level: z.number() }).nullable(),
  commands: z.array(
    z.object({
      /** With its times on the controller's clock. */
      command: deliveredCommand,
      /** Null once it has run, or when it never will. */
      runsAt: z.number().nullable(),
      status: commandAck.shape.status,
      isReported: z.boolean(),
    }),
  ),
  /** When the sensor was last read, and how many readings in a row were of an empty bed. */
  sensor: z.object({ readAt: z.number(), emptyEpochs: z.number() }),
  /** Whether sleep was sensed since the sleeper last used the app or an alarm last ended. */
  hasSlept: z.boolean(),
  recording: sensedRecording.nullable(),
  /** Finished, and waiting for the disk or for the time to be known. */
  unstoredRecordings: z.array(sensedRecording),
});
export type Memory = z.infer<typeof memorySchema>;

/** The part of the memory that belongs to one owner. */
export const OWNER_DEFAULTS = {
  plan: null,
  refused: [],
  alarms: [],
  timers: [],
  pastRuns: [],
  manualHeat: null,
  heaterLevel: 1,
  isLevelByHand: false,
  motion: null,
  intensity: 1,
  strengthTrial: null,
} satisfies Partial<Memory>;

export const FACTORY_MEMORY: Memory = {
  format: 2,
  seq: 0,
  clockOffset: 0,
  pairingCode: null,
  checkedUntil: 0,
  ...OWNER_DEFAULTS,
  commands: [],
  sensor: { readAt: 0, emptyEpochs: 0 },
  hasSlept: false,
  recording: null,
  unstoredRecordings: [],
};

/** `save` is all or nothing, and durable when it returns. A saved value is never changed. */
export interface MemoryStore {
  load(): Memory | null;
  save(memory: Memory): void;
}
