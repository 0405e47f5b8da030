import { RATINGS } from '@smart-mattress/domain';
import { z } from 'zod';

import { id, localDate } from './primitives';
import type { RouteTable } from './route';

/** `date` is the morning that is rated. */
const ratedMorning = z.object({
  date: localDate,
  rating: z.int().min(1).max(RATINGS.length),
});

export const checkInRequest = ratedMorning.extend({
  /** Leaves a rating that the morning already has, which the sender cannot have seen. */
  ifUnrated: z.boolean().optional(),
});
export type CheckInRequest = z.input<typeof checkInRequest>;

export const checkIn = ratedMorning.extend({ id, ownerId: id });
export type CheckIn = z.infer<typeof checkIn>;

export const CHECK_IN_ROUTES = {
  'POST /checkins': {
    summary: 'Rate a morning; one rating is kept for each date',
    access: 'member',
    body: checkInRequest,
    answer: checkIn,
  },
} satisfies RouteTable;
