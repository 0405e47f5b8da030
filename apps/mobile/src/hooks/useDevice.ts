import type { Device, DevicePatch } from '@smart-mattress/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import { getDevice, patchDevice, unlinkDevice } from '@/api/device';
import { DEVICE_KEY } from '@/store/queryKeys';
import { adopt } from '@/store/refresh';

import { useMember } from './useMember';

/** The data is null when no mattress is linked. */
export function useDevice(): UseQueryResult<Device | null> {
  const { client } = useMember();
  return useQuery({ queryKey: DEVICE_KEY, queryFn: ({ signal }) => getDevice(client, signal) });
}

export function useDevicePatch(): UseMutationResult<Device, Error, DevicePatch> {
  const { client, queries } = useMember();
  return useMutation({
    mutationFn: (patch) => patchDevice(client, patch),
    onSuccess: (device) => adopt(queries, DEVICE_KEY, device),
  });
}

export function useUnlink(): UseMutationResult<null, Error, void> {
  const { client, queries, outbox } = useMember();
  return useMutation({
    mutationFn: () => unlinkDevice(client),
    async onSuccess() {
      await outbox.update('scheduleEdits', () => []);
      await adopt(queries, DEVICE_KEY, null);
    },
  });
}
