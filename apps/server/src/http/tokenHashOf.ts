import type { FastifyRequest } from 'fastify';

import { hashSecret } from '../hashing';

export function tokenHashOf(request: FastifyRequest): string {
  return hashSecret(/^Bearer +(.+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '');
}
