import { randomBytes } from 'node:crypto';

import type { Instant } from '@smart-mattress/domain';

import type { AccountRow } from '../db/schema';
import { digestOf } from '../hashing';

type Owner = Pick<AccountRow, 'id' | 'email'>;

/** An account that is made again after a restore has a new id, and one that is not may have a new email. */
function ownerDigests(salt: string, { id, email }: Owner): string[] {
  return [id, email].map((value) => digestOf(salt, value).slice(0, 20));
}

/** It tells when and by whom the link was made, since after a restore only the controller may have it. */
export function createLinkId(owner: Owner, linkedAt: Instant): string {
  const salt = randomBytes(12).toString('hex');
  return [Math.floor(linkedAt), salt, ...ownerDigests(salt, owner)].join('-');
}

/** When `owner` made this link; null if they did not. */
export function readLinkedAt(linkId: string, owner: Owner): Instant | null {
  const [linkedAt, salt = '', ...digests] = linkId.split('-');
  const isTheirs = ownerDigests(salt, owner).some((digest) => digests.includes(digest));
  return isTheirs ? Number(linkedAt) : null;
}
