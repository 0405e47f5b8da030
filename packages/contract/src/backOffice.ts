import { z } from 'zod';

import { account } from './accounts';
import { awayRange, device } from './devices';
import { historyRun } from './history';
import { email, instant, locale, name, password, serial } from './primitives';
import type { RouteTable } from './route';
import { plannedSchedule, schedule } from './schedules';

const memberParams = z.object({ email });
const memberRequest = z.object({
  password: password.optional(),
  displayName: name.optional(),
  membershipActive: z.boolean().optional(),
  locale: locale.optional(),
});
export type MemberRequest = z.input<typeof memberRequest>;

const serialRequest = z.object({ serial });
const secret = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^[\da-f]{64}$/, 'must be 64 hexadecimal digits');
export const mattressCredentials = z.object({ serial: z.string(), secret: z.string() });
export type MattressCredentials = z.infer<typeof mattressCredentials>;

const dated = z.object({ at: instant });
const timelineEntry = z.discriminatedUnion('kind', [
  dated.extend({ kind: z.enum(['linked', 'unlinked', 'released']), serial: z.string() }),
  dated.extend({
    kind: z.enum(['scheduleSaved', 'scheduleDeleted', 'scheduleNotRecovered']),
    schedule: plannedSchedule,
  }),
  dated.extend({
    kind: z.literal('settingsChanged'),
    timeZone: z.string(),
    away: awayRange.nullable(),
  }),
  /** After a restore, the plan of this instant was taken from the controller. */
  dated.extend({ kind: z.literal('planRecovered') }),
  /** `until` is null while the mattress is still offline. */
  dated.extend({ kind: z.literal('offline'), until: instant.nullable() }),
  dated.extend({ kind: z.literal('run'), ...historyRun.shape }),
]);
export type TimelineEntry = z.infer<typeof timelineEntry>;

/** It has no sleep data, and so not whether the bed is occupied. */
const memberDetails = z.object({
  account,
  device: device.omit({ occupied: true }).nullable(),
  schedules: z.array(schedule),
  held: z.array(plannedSchedule),
  balance: z.int(),
  /** The last 90 days, newest first. */
  timeline: z.array(timelineEntry),
});

const memberExport = z.object({
  exportedAt: instant,
  tables: z.record(z.string(), z.array(z.unknown())),
});

const MEMBER = { access: 'backOffice', params: memberParams } as const;
const MATTRESS = { access: 'backOffice', params: serialRequest } as const;

export const BACK_OFFICE_ROUTES = {
  'PUT /admin/members/:email': {
    ...MEMBER,
    summary: 'Create or update a member',
    body: memberRequest,
    answer: account,
  },
  'PATCH /admin/members/:email': {
    ...MEMBER,
    summary: 'Update a member, or change their email',
    body: memberRequest.extend({ email: email.optional() }),
    answer: account,
  },
  'GET /admin/members/:email': {
    ...MEMBER,
    summary: 'What support needs to answer a member',
    answer: memberDetails,
  },
  'GET /admin/members/:email/export': {
    ...MEMBER,
    summary: 'All that is stored about a member',
    answer: memberExport,
  },
  'DELETE /admin/members/:email': { ...MEMBER, summary: 'Close an account and erase its data' },
  'POST /admin/mattresses': {
    summary: 'Register a mattress; its secret is shown once',
    access: 'backOffice',
    body: serialRequest.extend({ secret: secret.optional() }),
    answer: mattressCredentials,
  },
  'POST /admin/mattresses/:serial/secret': {
    ...MATTRESS,
    summary: 'Replace a lost or leaked secret',
    answer: mattressCredentials,
  },
  'PUT /admin/mattresses/:serial/secret': {
    ...MATTRESS,
    summary: 'Set the secret that the controller already has',
    body: z.object({ secret }),
    answer: mattressCredentials,
  },
  'POST /admin/mattresses/:serial/release': {
    ...MATTRESS,
    summary: 'Unlink for an owner who never did',
  },
  'POST /admin/mattresses/:serial/replace': {
    ...MATTRESS,
    summary: 'Move the owner, settings and schedules to another controller',
    body: serialRequest,
  },
} satisfies RouteTable;
