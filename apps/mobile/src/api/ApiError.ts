import type { ErrorBody, ErrorCode } from '@smart-mattress/contract';

/** A call that failed. `network` stands for any answer that did not come from our server. */
export class ApiError extends Error {
  readonly code: ErrorCode | 'network';
  /** The schedule that a refused one clashes with. */
  readonly otherId?: string;

  constructor(
    readonly status: number,
    body?: ErrorBody,
    readonly retryAfterMs?: number,
  ) {
    super(body?.message ?? 'The server could not be reached');
    this.code = body?.code ?? 'network';
    this.otherId = body?.otherId;
  }
}

export function hasCode(error: unknown, code: ApiError['code']): boolean {
  return error instanceof ApiError && error.code === code;
}

/** Whether the same call may succeed later. */
export function isTransient(error: unknown): boolean {
  if (!(error instanceof ApiError)) return false;
  return error.code === 'network' || error.status === 429 || error.status >= 500;
}

/** Whether the server will never take this request. Signing in or renewing lifts a 401 or 403. */
export function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && !isTransient(error) && ![401, 403].includes(error.status);
}
