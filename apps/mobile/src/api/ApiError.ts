import type { ErrorBody, ErrorCode } from '@smart-mattress/contract';

/** A call that failed. `network` stands for any answer that did not come from our server. */
export class ApiError extends Error {
  readonly code: ErrorCode | 'network';
  /** The schedule that a refused one clashes with. */
  readonly otherId?: string;

  constructor(
    readonly status: number,
    body?: ErrorBody,
  ) {
    super(body?.message ?? 'The server could not be reached');
    this.code = body?.code ?? 'network';
    this.otherId = body?.otherId;
  }

  /** Whether the same call may succeed later. */
  get isTransient(): boolean {
    return this.code === 'network' || this.status === 429 || this.status >= 500;
  }
}

export function hasCode(error: unknown, code: ApiError['code']): boolean {
  return error instanceof ApiError && error.code === code;
}

export function isTransient(error: unknown): boolean {
  return error instanceof ApiError && error.isTransient;
}
