import type { Device, DevicePatch } from '@smart-mattress/contract';

import { isUnsent, type QueuedEdit } from '@/storage/outbox';

import { DEVICE_KEY } from './queryKeys';
import { storeResult } from './refresh';
import type { EditKind } from './sendEdits';

type DeviceEdit = Pick<DevicePatch, 'name' | 'away'> & Pick<Device, 'linkId'> & QueuedEdit;

/** The mattress's name and away dates. Its zone cannot wait: only the server knows zones. */
export const deviceEdits: EditKind<DeviceEdit> = {
  queue: 'deviceEdits',
  async send(signedIn, body, signal) {
    const device = await signedIn.client('PATCH /device', { body, signal });
    await storeResult(signedIn, DEVICE_KEY, device);
  },
};

export function withUnsentEdits(device: Device, edits: readonly DeviceEdit[]): Device {
  return edits
    .filter((edit) => isUnsent(edit) && edit.linkId === device.linkId)
    .reduce<Device>((sum, edit) => ({ ...sum, ...edit }), device);
}
