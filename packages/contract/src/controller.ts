import {
  MAX_EPOCHS,
  MAX_MOVEMENT,
  MAX_REPORTED_ITEMS,
  STAGES_PATTERN,
} from '@smart-mattress/domain';
import { z } from 'zod';

import { commandWith } from './commands';
import { awayRange, deviceState } from './devices';
import { scheduleEvent } from './history';
import * as field from './primitives';
import type { RouteTable } from './route';
import { plannedSchedule } from './schedules';

const MAX_REASON_LENGTH = 200;
export const MAX_EVENTS_PER_SYNC = 500;

export const heldPlan = z.object({
  version: field.plainText(200),
  timeZone: field.timeZone,
  away: awayRange.nullable().default(null),
  schedules: z.array(plannedSchedule).max(MAX_REPORTED_ITEMS),
});
export type HeldPlan = z.infer<typeof heldPlan>;

export const plan = heldPlan.extend({
  /** Null while the mattress has no owner. */
  linkId: field.id.nullable(),
  /** When the zone, the away range or the controller last changed. No earlier run starts late. */
  settingsSavedAt: field.instant.optional(),
  utcOffsets: field.utcOffsets,
  holidays: z.array(field.localDate),
});
export type Plan = z.infer<typeof plan>;

export const refusedItem = z.object({
  id: field.id,
  revision: field.revision,
  /** Cut to one line rather than refused: a controller repeats it, and would get no further plan. */
  reason: z
    .string()
    .overwrite((text) => [...text.replace(/\p{Cc}+/gu, ' ')].slice(0, MAX_REASON_LENGTH).join('')),
});
export type RefusedItem = z.infer<typeof refusedItem>;

export const commandAck = z.object({
  id: field.id,
  status: z.enum(['received', 'acked', 'failed']),
});
export type CommandAck = z.infer<typeof commandAck>;

export const syncQuery = z.object({ wait: field.waitSeconds });

export const syncRequest = z.object({
  firmware: field.plainText(40),
  seq: z.int().min(0).optional(),
  state: deviceState,
  held: heldPlan.nullable(),
  refused: z.array(refusedItem).max(MAX_REPORTED_ITEMS).default([]),
  acks: z.array(commandAck).max(MAX_REPORTED_ITEMS).default([]),
  events: z.array(scheduleEvent).max(MAX_EVENTS_PER_SYNC).default([]),
});
export type SyncRequest = z.infer<typeof syncRequest>;

export const deliveredCommand = commandWith({
  id: field.id,
  /** When the server took it. Without it, a `stop` counts as sent at the moment that it runs. */
  sentAt: field.instant.optional(),
  expiresAt: field.instant,
});
export type DeliveredCommand = z.infer<typeof deliveredCommand>;

/** How many uploads of this mattress were stored. It falls only when the server has lost some. */
const uploadCount = z.int().optional();

export const syncAnswer = z.object({
  serverTime: field.instant,
  pairingCode: z.string().nullable(),
  commands: z.array(deliveredCommand),
  plan: plan.nullable(),
  /** When the call was ignored as overtaken, the `seq` that the next must be above. */
  overtakenBy: z.int().optional(),
  uploadCount,
});
export type SyncAnswer = z.infer<typeof syncAnswer>;

export const recordingUpload = z
  .object({
    inBedAt: field.instant,
    stages: z.string().max(MAX_EPOCHS).regex(STAGES_PATTERN, 'must be one or more of a, l, d, -'),
    movement: z.array(z.int().min(0).max(MAX_MOVEMENT)).max(MAX_EPOCHS),
    /** Made up by the simulator, not slept by anyone. The report says so. */
    simulated: z.boolean().default(false),
    /** Of the plan that the controller held when the recording began. It names the link. */
    planVersion: heldPlan.shape.version.optional(),
  })
  .refine(({ stages, movement }) => stages.length === movement.length, {
    path: ['movement'],
    message: 'must have one value for each stage',
  });
export type RecordingUpload = z.input<typeof recordingUpload>;

/** `ownerless`: the recording is nobody's, so it was not stored. */
export const recordingReceipt = z.object({
  outcome: z.enum(['stored', 'known', 'ownerless']),
  uploadCount,
});
export type RecordingReceipt = z.infer<typeof recordingReceipt>;

export const CONTROLLER_ROUTES = {
  'POST /controller/sync': {
    summary: 'Report, then wait for commands or a new plan',
    access: 'controller',
    query: syncQuery,
    body: syncRequest,
    answer: syncAnswer,
  },
  'POST /controller/recordings': {
    summary: 'Upload a recording',
    access: 'controller',
    body: recordingUpload,
    answer: recordingReceipt,
  },
} satisfies RouteTable;
