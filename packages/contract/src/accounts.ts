import { MAX_MONTHLY_GOAL, SLEEP_GOAL } from '@smart-mattress/domain';
import { z } from 'zod';

import { email, id, instant, locale, password } from './primitives';
import type { RouteTable } from './route';

const monthlyGoal = z.int().min(1);
const sleepGoalMin = z.int().min(SLEEP_GOAL.min).max(SLEEP_GOAL.max);

export const account = z.object({
  id,
  email: z.string(),
  displayName: z.string(),
  membershipActive: z.boolean(),
  locale,
  /** Points to save this month; null until the sleeper sets a goal. */
  monthlyGoal: monthlyGoal.nullable(),
  /** Minutes of sleep to aim for each night. */
  sleepGoalMin,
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
  sleepGoalMin: sleepGoalMin.optional(),
});
export type AccountPatch = z.input<typeof accountPatch>;

export const ACCOUNT_ROUTES = {
  'POST /auth/login': {
    summary: 'Sign in',
    access: 'public',
    body: loginRequest,
    answer: loginAnswer,
  },
  'POST /auth/logout': { summary: 'End this token', access: 'signedIn' },
  'GET /account': {
    summary: 'The account, with its membership',
    access: 'signedIn',
    answer: account,
  },
  'PATCH /account': {
    summary: 'Set the language or the monthly goal',
    access: 'member',
    body: accountPatch,
    answer: account,
  },
} satisfies RouteTable;
