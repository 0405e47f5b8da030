import { hash, randomBytes } from 'node:crypto';

export function newSecret(): string {
  return randomBytes(32).toString('hex');
}

/** Unsalted, which is enough for a random secret. Passwords go through argon2id. */
export function hashSecret(secret: string): string {
  return hash('sha256', secret, 'base64url');
}

/** The same 128-bit id for the same parts, on any server and at any time. */
export function digestOf(...parts: unknown[]): string {
  return hash('sha256', JSON.stringify(parts), 'hex').slice(0, 32);
}
