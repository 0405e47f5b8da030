import { z } from 'zod';

import { id, localDate } from './primitives';

export const MAX_RATING = 5;

/** `date` is the morning that is rated. */
export const checkInRequest = z.object({ date: localDate, rating: z.int().min(1).max(MAX_RATING) });
export type CheckInRequest = z.input<typeof checkInRequest>;

export const checkIn = checkInRequest.extend({ id, ownerId: id });
export type CheckIn = z.infer<typeof checkIn>;
