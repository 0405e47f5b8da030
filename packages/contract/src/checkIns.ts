import { RATINGS } from '@smart-mattress/domain';
import { z } from 'zod';

import { id, localDate } from './primitives';

/** `date` is the morning that is rated. */
export const checkInRequest = z.object({
  date: localDate,
  rating: z.int().min(1).max(RATINGS.length),
});
export type CheckInRequest = z.input<typeof checkInRequest>;

export const checkIn = checkInRequest.extend({ id, ownerId: id });
export type CheckIn = z.infer<typeof checkIn>;
