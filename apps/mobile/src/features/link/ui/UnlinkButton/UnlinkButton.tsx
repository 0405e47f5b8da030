import type { Device } from '@smart-mattress/contract';
import { useState, type ReactElement } from 'react';

import { useTranslation } from '@/copy';
import { useDevice, useUnlink } from '@/hooks/useDevice';
import { useErrorText } from '@/hooks/useErrorText';
import { Button } from '@/ui/Button';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { showToast } from '@/ui/Toast';

interface IUnlinkButtonProps {
  device: Device;
  label: string;
}

export function UnlinkButton({ device, label }: IUnlinkButtonProps): ReactElement {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { refetch } = useDevice();
  const { mutate, isPending } = useUnlink();
  const [isAsking, setIsAsking] = useState(false);
  const warning = device.online ? '' : `\n\n${t('link.unlinkOffline')}`;

  function ask(): void {
    // The warning depends on whether the mattress is online now.
    void refetch();
    setIsAsking(true);
  }

  function unlink(): void {
    mutate(undefined, {
      onError: (error) => showToast({ message: errorText(error) }),
      onSettled: () => setIsAsking(false),
    });
  }

  return (
    <>
      <Button label={label} variant="danger" onPress={ask} />
      {isAsking && (
        <ConfirmSheet
          title={t('link.unlinkTitle')}
          message={t('link.unlinkNote') + warning}
          confirmLabel={t('link.unlinkConfirm')}
          busy={isPending}
          onConfirm={unlink}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
