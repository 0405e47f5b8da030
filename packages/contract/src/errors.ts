import { z } from 'zod';

import { id } from './primitives';

export const ERROR_STATUS = {
  invalid_request: 400,
  unauthenticated: 401,
  wrong_credentials: 401,
  membership_required: 403,
  not_found: 404,
  no_mattress: 404,
  already_linked: 409,
  already_registered: 409,
  has_mattress: 409,
  not_linked: 409,
  command_in_flight: 409,
  mattress_offline: 409,
  not_supported: 409,
  stale_edit: 409,
  deleted: 410,
  too_large: 413,
  wrong_code: 422,
  schedule_limit: 422,
  schedule_duplicate: 422,
  heater_overlaps_alarm: 422,
  zone_drops_run: 422,
  wish_limit: 422,
  too_many_attempts: 429,
  internal: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorBody = z.object({
  code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
  message: z.string(),
  /** The schedule that a refused one clashes with. */
  otherId: id.optional(),
});
export type ErrorBody = z.infer<typeof errorBody>;
