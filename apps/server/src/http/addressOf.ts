import { normalizeIP } from '@fastify/rate-limit';

/** One IPv6 subscriber has a whole /64, so limits count that as one address. */
export function addressOf(ip: string): string {
  return normalizeIP(ip);
}
