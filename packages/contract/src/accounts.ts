import { MAX_MONTHLY_GOAL } from '@smart-mattress/domain';
import { z } from 'zod';

import { email, id, instant, locale, name, serial } from './primitives';

const password = z.string().min(1).max(1024);
const monthlyGoal = z.int().min(1);

export const account = z.object({
  id,
  email: z.string(),
  displayName: z.string(),
  membershipActive: z.boolean(),
  locale,
  /** Points to save this month; null until the sleeper sets a goal. */
  monthlyGoal: monthlyGoal.nullable(),
  createdAt: instant,
});
export type Account = z.infer<typeof account>;

export const loginRequest = z.object({ email, password });
export type LoginRequest = z.input<typeof loginRequest>;

export const loginAnswer = z.object({ token: z.string(), account });
export type LoginAnswer = z.infer<typeof loginAnswer>;

export const accountPatch = z.object({
  locale: locale.optional(),
  monthlyGoal: monthlyGoal.max(MAX_MONTHLY_GOAL).nullable().optional(),
});
export type AccountPatch = z.input<typeof accountPatch>;

export const memberParams = z.object({ email });
export const memberRequest = z.object({
  password: password.optional(),
  displayName: name.optional(),
  membershipActive: z.boolean().optional(),
  locale: locale.optional(),
});
export type MemberRequest = z.input<typeof memberRequest>;

export const serialRequest = z.object({ serial });
export const mattressCredentials = z.object({ serial: z.string(), secret: z.string() });
export type MattressCredentials = z.infer<typeof mattressCredentials>;
