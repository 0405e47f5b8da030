import { z } from 'zod';

import { locale } from './primitives';
import type { RouteTable } from './route';

/** Pages of the maker's website. Each is null when the operator has not given it. */
const makerPages = z.object({
  join: z.string().nullable(),
  passwordReset: z.string().nullable(),
  /** Help, and closing the account. */
  help: z.string().nullable(),
});
export type MakerPages = z.infer<typeof makerPages>;

const listedZone = z.object({
  name: z.string(),
  /** What its time is called, such as Japan Standard Time. */
  title: z.string(),
  /** East of UTC, at present. */
  offsetMin: z.int(),
  /** Its countries and other names, in both languages, to search by. */
  keywords: z.array(z.string()),
});
export type ListedZone = z.infer<typeof listedZone>;

export const REFERENCE_ROUTES = {
  'GET /maker-pages': {
    summary: 'Where to join, reset a password and get help',
    access: 'public',
    answer: makerPages,
  },
  'GET /time-zones': {
    summary: 'The zones to offer for a mattress, by name',
    access: 'member',
    query: z.object({ locale: locale.default('ja') }),
    answer: z.object({ zones: z.array(listedZone) }),
  },
} satisfies RouteTable;
