import { z } from 'zod';

import { account } from './accounts';
import { email, locale, name, password, serial } from './primitives';
import type { RouteTable } from './route';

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

export const BACK_OFFICE_ROUTES = {
  'PUT /admin/members/:email': {
    summary: 'Create or update a member',
    access: 'backOffice',
    params: memberParams,
    body: memberRequest,
    answer: account,
  },
  'POST /admin/mattresses': {
    summary: 'Register a mattress; its secret is shown once',
    access: 'backOffice',
    body: serialRequest,
    answer: mattressCredentials,
  },
  'POST /admin/mattresses/:serial/secret': {
    summary: 'Replace a lost or leaked secret',
    access: 'backOffice',
    params: serialRequest,
    answer: mattressCredentials,
  },
  'POST /admin/mattresses/:serial/release': {
    summary: 'Unlink for an owner who never did',
    access: 'backOffice',
    params: serialRequest,
  },
} satisfies RouteTable;
