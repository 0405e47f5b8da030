import type { Device } from '@smart-mattress/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import { unlinkDevice } from '@/api/device';
import { DEVICE_KEY } from '@/store/queryKeys';
import { storeResult } from '@/store/refresh';
import { deviceQuery } from '@/store/serverQueries';

import { useSignedIn } from './useSignedIn';

/** The data is null when no mattress is linked. */
export function useDevice(): UseQueryResult<Device | null> {
  return useQuery(deviceQuery(useSignedIn().client));
}

export function useChangeZone(): UseMutationResult<Device, Error, string> {
  const signedIn = useSignedIn();
  return useMutation({
    mutationFn: (timeZone) => signedIn.client('PATCH /device', { body: { timeZone } }),
    onSuccess: (device) => storeResult(signedIn, DEVICE_KEY, device),
  });
}

export function useUnlink(): UseMutationResult<void, Error, void> {
  const signedIn = useSignedIn();
  return useMutation({
    mutationFn: () => unlinkDevice(signedIn.client),
    async onSuccess() {
      await signedIn.outbox.update('scheduleEdits', () => []);
      await signedIn.outbox.update('deviceEdits', () => []);
      await storeResult(signedIn, DEVICE_KEY, null);
    },
  });
}
