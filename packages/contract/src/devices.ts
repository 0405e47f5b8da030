import {
  daysBetween,
  DEFAULT_TIME_ZONE,
  MAX_AWAY_DAYS,
  MAX_LEVEL,
  MOTION_PROGRAMS,
  PAIRING_CODE_PATTERN,
  RUN_CAUSES,
} from '@smart-mattress/domain';
import { z } from 'zod';

import * as field from './primitives';
import type { RouteTable } from './route';

export const awayRange = z.object({ from: field.localDate, to: field.localDate });

export const motionProgram = z.enum(MOTION_PROGRAMS);

/** An alarm that is ringing, resting or snoozed. */
const alarmUnderWay = z.object({
  scheduleId: field.id,
  label: field.plainText(200).nullable().default(null),
  /** Its set time. */
  at: field.instant,
  cause: z.enum(RUN_CAUSES).nullable().default(null),
  strength: field.level,
  /** Where its rings and rests are counted from: its start, or the end of a snooze. */
  triesFrom: field.instant,
});

/** What the mattress is doing, as its controller reports it. */
export const deviceState = z.object({
  motionProgram,
  intensity: field.intensity,
  heaterOn: z.boolean(),
  heaterLevel: field.level,
  ringing: z.boolean().default(false),
  snoozedUntil: field.instant.nullable().default(null),
  motionEndsAt: field.instant.nullable().default(null),
  heatEndsAt: field.instant.nullable().default(null),
  alarm: alarmUnderWay.nullable().default(null),
  /** Null when the sensor does not know. On a device, also while it is offline. */
  occupied: z.boolean().nullable().default(null),
  /** The alarm strength that is being tried, or 0. Null when the firmware cannot try one. */
  trialStrength: z.int().min(0).max(MAX_LEVEL).nullable().default(null),
});
export type DeviceState = z.infer<typeof deviceState>;

export const device = deviceState.extend({
  id: field.id,
  serial: z.string(),
  ownerId: field.id,
  /** New with each link, also when the same member links the same mattress again. */
  linkId: field.id,
  linkedAt: field.instant,
  name: z.string(),
  online: z.boolean(),
  lastSeenAt: field.instant.nullable(),
  firmware: z.string(),
  timeZone: z.string(),
  utcOffsets: field.utcOffsets,
  holidays: z.array(field.localDate),
  away: awayRange.nullable(),
});
export type Device = z.infer<typeof device>;

export const claimRequest = z.object({
  serial: field.serial,
  pairingCode: field.typedCode(PAIRING_CODE_PATTERN, 'must be 6 digits'),
  timeZone: field.timeZone.default(DEFAULT_TIME_ZONE),
});
export type ClaimRequest = z.input<typeof claimRequest>;

export const devicePatch = z.object({
  /** An edit queued for an earlier link gets `no_mattress`, and reaches no other. */
  linkId: field.id.optional(),
  name: field.name.optional(),
  timeZone: field.timeZone.optional(),
  away: awayRange
    .refine(({ from, to }) => from < to, '`to` must be after `from`')
    .refine(
      ({ from, to }) => daysBetween(from, to) <= MAX_AWAY_DAYS,
      `must be at most ${MAX_AWAY_DAYS} days`,
    )
    .nullable()
    .optional(),
});
export type DevicePatch = z.input<typeof devicePatch>;

export const DEVICE_ROUTES = {
  'POST /devices/claim': {
    summary: 'Link a mattress',
    access: 'member',
    body: claimRequest,
    answer: device,
  },
  'GET /device': { summary: 'The linked mattress', access: 'signedIn', answer: device },
  'PATCH /device': {
    summary: 'Set the name, time zone or away range',
    access: 'member',
    body: devicePatch,
    answer: device,
  },
  'DELETE /device': { summary: 'Unlink the mattress', access: 'signedIn' },
} satisfies RouteTable;
