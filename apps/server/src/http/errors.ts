import type { Socket } from 'node:net';

import { ERROR_STATUS, type ErrorBody } from '@smart-mattress/contract';
import { SECOND_MS } from '@smart-mattress/domain';
import type { FastifyError, FastifyReply } from 'fastify';

import { ApiError, invalidField } from '../ApiError';
import type { Store } from '../db/store';

export const MAX_BODY_KB = 256;

function toApiError(error: FastifyError, store: Store): ApiError {
  if (error instanceof ApiError) return error;
  const issue = error.validation?.[0];
  if (issue) {
    const field = issue.instancePath.slice(1).replaceAll('/', '.');
    return invalidField(
      field || (error.validationContext ?? 'request'),
      issue.message ?? 'invalid',
    );
  }
  const { statusCode = 500 } = error;
  if (statusCode === 413) return new ApiError('too_large', `The body is over ${MAX_BODY_KB} KB`);
  if (statusCode < 500) return new ApiError('invalid_request', error.message);
  if (store.isOutage(error)) {
    return new ApiError('unavailable', 'The database is unavailable. Try again shortly', {
      retryAfterMs: SECOND_MS,
    });
  }
  return new ApiError('internal', 'The server failed to handle the request');
}

export function sendError(error: FastifyError, reply: FastifyReply, store: Store): void {
  const { code, message, details } = toApiError(error, store);
  const status = ERROR_STATUS[code];
  if (status >= 500) {
    // Not the whole error: PostgreSQL's carry the values of the failing row.
    const route = reply.request.routeOptions.url;
    reply.log.error({ route, code: error.code, stack: error.stack }, 'request failed');
  }
  if (details.retryAfterMs)
    reply.header('retry-after', Math.ceil(details.retryAfterMs / SECOND_MS));
  reply
    .header('cache-control', 'no-store')
    .code(status)
    .send({ code, message, otherId: details.otherId } satisfies ErrorBody);
}

/** For what never became a request: broken HTTP or oversized headers. */
export function refuseConnection(error: Error, socket: Socket): void {
  // A timeout or a reset gets no refusal, so that the caller tries again.
  if (!socket.writable || !(error as FastifyError).code?.startsWith('HPE_'))
    return void socket.destroy();
  const body = JSON.stringify({
    code: 'invalid_request',
    message: error.message,
  } satisfies ErrorBody);
  const head = [
    'HTTP/1.1 400 Bad Request',
    'Connection: close',
    'Content-Type: application/json',
    `Content-Length: ${Buffer.byteLength(body)}`,
  ];
  socket.end([...head, '', body].join('\r\n'), () => socket.destroy());
}
