import { RATINGS } from '@smart-mattress/domain';
import { z } from 'zod';

import { id, localDate } from './primitives';
import type { RouteTable } from './route';

/** `date` is the morning that is rated. */
export const checkInRequest = z.object({
  date: localDate,
  rating: z.int().min(1).max(RATINGS.length),
});
export type CheckInRequest = z.input<typeof checkInRequest>;

export const checkIn = checkInRequest.extend({ id, ownerId: id });
export type CheckIn = z.infer<typeof checkIn>;

export const CHECK_IN_ROUTES = {
  'POST /checkins': {
    summary: 'Rate a morning; one rating is kept for each date',
    access: 'member',
    body: checkInRequest,
    answer: checkIn,
  },
} satisfies RouteTable;
