import type { Device } from '@smart-mattress/contract';
import { normalizeCode } from '@smart-mattress/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { claimDevice } from '@/api/device';
import { useTranslation } from '@/copy';
import { useMember } from '@/hooks/useMember';
import { phoneTimeZone } from '@/platform/phoneTimeZone';
import { DEVICE_KEY } from '@/store/queryKeys';
import { adopt } from '@/store/refresh';
import { showToast } from '@/ui/Toast';

interface TypedClaim {
  serial: string;
  pairingCode: string;
}

export function useClaim(): UseMutationResult<Device, Error, TypedClaim> {
  const { t } = useTranslation();
  const { client, queries } = useMember();
  return useMutation({
    mutationFn: ({ serial, pairingCode }) =>
      claimDevice(client, {
        serial: normalizeCode(serial),
        pairingCode: normalizeCode(pairingCode),
        timeZone: phoneTimeZone(),
      }),
    async onSuccess(device) {
      await adopt(queries, DEVICE_KEY, device);
      showToast({ message: t('link.linked') });
    },
  });
}
