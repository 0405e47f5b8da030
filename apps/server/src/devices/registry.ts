import { randomUUID } from 'node:crypto';

import { deviceState, type MattressCredentials } from '@smart-mattress/contract';

import { ApiError } from '../ApiError';
import type { Context } from '../context';
import type { MattressRow, Trx } from '../db/schema';
import { hashSecret, newSecret } from '../hashing';
import { ownerlessColumns } from '../mattresses/mattress';
import { insertMattress, lockMattress, updateMattress } from '../mattresses/queries';

const AT_REST = deviceState.parse({
  motionProgram: 'none',
  intensity: 1,
  heaterOn: false,
  heaterLevel: 1,
});

export async function lockRegistered(trx: Trx, serial: string): Promise<MattressRow> {
  const mattress = await lockMattress(trx, 'serial', serial);
  if (!mattress) throw new ApiError('not_found', 'No mattress has this serial');
  return mattress;
}

export function registerMattress(
  { write, now }: Context,
  serial: string,
): Promise<MattressCredentials> {
  const secret = newSecret();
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
      state: JSON.stringify(AT_REST),
      recordingCount: 0,
    });
    if (!isNew) throw new ApiError('already_registered', 'This serial is already registered');
    return { serial, secret };
  });
}

/** The controller that gets the new secret may count its calls from the start again. */
export function replaceSecret({ write }: Context, serial: string): Promise<MattressCredentials> {
  const secret = newSecret();
  return write(async (trx) => {
    const { id } = await lockRegistered(trx, serial);
    await updateMattress(trx, id, { secretHash: hashSecret(secret), seq: 0 });
    return { serial, secret };
  });
}
