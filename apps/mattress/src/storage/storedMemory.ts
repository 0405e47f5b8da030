import { motionProgram, scheduleEvent } from '@smart-mattress/contract';
import { MANUAL_HEAT_MS, MOTION_RUN_MS, startOf, toWallTime } from '@smart-mattress/domain';
import type { Instant, ScheduleType } from '@smart-mattress/domain';
import { z } from 'zod';

import { FACTORY_MEMORY, memorySchema, type Memory, type Run } from '../controller/memory';
import { createRun, isSameRun, ON_TIME_MS } from '../controller/runs';

const format1Run = z.object({ scheduleId: z.string(), at: z.number(), level: z.number() });
const STARTED_MARK = /^(alarm|heater) (.+)@(\d+)$/;

const format1 = memorySchema
  .pick({ seq: true, pairingCode: true, plan: true, refused: true, commands: true })
  .extend({
    format: z.literal(1),
    clockOffset: z.number().nullable(),
    checkedUntil: z.number(),
    started: z.array(z.string().regex(STARTED_MARK)),
    rings: z.array(format1Run.extend({ from: z.number() })),
    timers: z.array(format1Run),
    heaterLevel: z.number(),
    manualHeatEndsAt: z.number().nullable(),
    motion: z.object({ program: motionProgram, endsAt: z.number() }).nullable(),
    intensity: z.number(),
    events: z.array(scheduleEvent),
  });

const KIND_OF_TYPE = { alarm: 'rang', heater: 'warmed' } as const;
const TYPE_OF_KIND = { rang: 'alarm', warmed: 'heater', missed: null } as const;

/** Format 1 kept a run in up to three lists: `started`, `rings` or `timers`, and `events`. */
function fromFormat1(old: z.infer<typeof format1>): Memory {
  const { started, rings, events, manualHeatEndsAt: heatEndsAt, motion, ...kept } = old;

  const unreported = events.map(({ id, scheduleId, kind, at }): Run => {
    const schedule = old.plan?.schedules.find((each) => each.id === scheduleId);
    const type = TYPE_OF_KIND[kind] ?? schedule?.type ?? 'alarm';
    const occurrence = { type, scheduleId, at: Date.parse(at), level: 1, label: null };
    return { ...createRun(old, occurrence, kind, null), eventId: id };
  });

  function toRun(type: ScheduleType, scheduleId: string, at: Instant, level = 1): Run {
    const occurrence = { type, scheduleId, at, level, label: null };
    const run = createRun(old, occurrence, KIND_OF_TYPE[type], null);
    const event = unreported.find((each) => each.kind === run.kind && isSameRun(each, run));
    return { ...run, eventId: event?.eventId ?? run.eventId, isReported: !event };
  }

  const alarms = rings.map(({ scheduleId, at, level, from }) => ({
    ...toRun('alarm', scheduleId, at, level),
    startedAt: Math.min(at, from),
    snoozes: from - at > ON_TIME_MS ? 1 : 0,
    date: toWallTime(old.plan?.utcOffsets ?? [], at).date,
    triesFrom: from,
    wasOccupied: false,
    isWithdrawn: false,
  }));
  const timers = old.timers.map(({ scheduleId, at, level }) => ({
    ...toRun('heater', scheduleId, at, level),
    startedAt: startOf('heater', at),
    endsAt: at,
  }));
  const marked = started.map((mark) => {
    const [, type, scheduleId, at] = STARTED_MARK.exec(mark)!;
    return toRun(type as ScheduleType, scheduleId!, Number(at));
  });
  const pastRuns = new Map([...unreported, ...marked].map((run) => [run.eventId, run]));
  for (const { eventId } of [...alarms, ...timers]) pastRuns.delete(eventId);

  return {
    ...FACTORY_MEMORY,
    ...kept,
    format: 2,
    clockOffset: old.clockOffset ?? 0,
    alarms,
    timers,
    pastRuns: [...pastRuns.values()],
    manualHeat:
      heatEndsAt === null ? null : { startedAt: heatEndsAt - MANUAL_HEAT_MS, endsAt: heatEndsAt },
    isLevelByHand: heatEndsAt !== null,
    motion: motion && { ...motion, startedAt: motion.endsAt - MOTION_RUN_MS },
  };
}

/** Reads a memory of any released format as the current one. */
export const storedMemory: z.ZodType<Memory> = z.union([
  memorySchema,
  format1.transform(fromFormat1),
]);
