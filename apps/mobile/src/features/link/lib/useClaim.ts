import type { Device } from '@smart-mattress/contract';
import { normalizeCode } from '@smart-mattress/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useTranslation } from '@/copy';
import { useSignedIn } from '@/hooks/useSignedIn';
import { phoneTimeZone } from '@/platform/phoneTimeZone';
import { DEVICE_KEY } from '@/store/queryKeys';
import { storeResult } from '@/store/refresh';
import { showToast } from '@/ui/Toast';

interface TypedClaim {
  serial: string;
  pairingCode: string;
}

export function useClaim(): UseMutationResult<Device, Error, TypedClaim> {
  const { t } = useTranslation();
  const signedIn = useSignedIn();
  return useMutation({
    mutationFn: ({ serial, pairingCode }) =>
      signedIn.client('POST /devices/claim', {
        body: {
          serial: normalizeCode(serial),
          pairingCode: normalizeCode(pairingCode),
          timeZone: phoneTimeZone(),
        },
      }),
    async onSuccess(device) {
      await storeResult(signedIn, DEVICE_KEY, device);
      showToast({ message: t('link.linked') });
    },
  });
}
