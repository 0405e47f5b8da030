import { randomUUID } from 'node:crypto';

import type { MattressCredentials } from '@smart-mattress/contract';

import { ApiError } from '../ApiError';
import type { Context } from '../context';
import type { MattressRow, Trx } from '../db/schema';
import { hashSecret, newSecret } from '../hashing';
import { ownerlessColumns } from '../mattresses/mattress';
import { findMattress, insertMattress, lockMattress, updateMattress } from '../mattresses/queries';

export async function lockRegistered(trx: Trx, serial: string): Promise<MattressRow> {
  const mattress = await lockMattress(trx, 'serial', serial);
  if (!mattress) throw new ApiError('not_found', 'No mattress has this serial');
  return mattress;
}

export function registerMattress(
  { write, now }: Context,
  serial: string,
  secret = newSecret(),
): Promise<MattressCredentials> {
  return write(async (trx) => {
    const isNew = await insertMattress(trx, {
      id: randomUUID(),
      serial,
      secretHash: hashSecret(secret),
      registeredAt: now(),
      ...ownerlessColumns(),
      firmware: '',
      lastSeenAt: null,
      seq: 0,
      settingsSavedAt: null,
      askedRunsUntil: null,
      recordingCount: 0,
      uploadCount: 0,
      linkCount: 0,
    });
    if (!isNew)
      throw new ApiError('already_registered', 'This serial or secret is already registered');
    return { serial, secret };
  });
}

/** The controller that gets the new secret may count its calls from the start again. */
export function replaceSecret(
  { write }: Context,
  serial: string,
  secret = newSecret(),
): Promise<MattressCredentials> {
  return write(async (trx) => {
    const { id } = await lockRegistered(trx, serial);
    const secretHash = hashSecret(secret);
    if (((await findMattress(trx, 'secretHash', secretHash))?.id ?? id) !== id)
      throw new ApiError('already_registered', 'Another mattress has this secret');
    await updateMattress(trx, id, { secretHash, seq: 0 });
    return { serial, secret };
  });
}
