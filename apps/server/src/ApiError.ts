import type { ErrorBody, ErrorCode } from '@smart-mattress/contract';

/** A refusal that the caller is meant to see. Thrown in a transaction, it undoes it. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: Pick<ErrorBody, 'otherId'> & { retryAfterMs?: number } = {},
  ) {
    super(message);
  }
}

export function invalidField(field: string, problem: string): ApiError {
  return new ApiError('invalid_request', `${field}: ${problem}`);
}
