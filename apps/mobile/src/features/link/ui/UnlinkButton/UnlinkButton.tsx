import type { Device } from '@smart-mattress/contract';
import { useState, type ReactElement } from 'react';

import { useTranslation } from '@/copy';
import { useDevice, useUnlink } from '@/hooks/useDevice';
import { useErrorText } from '@/hooks/useErrorText';
import { Button } from '@/ui/Button';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { Notice } from '@/ui/Notice';

interface IUnlinkButtonProps {
  device: Device;
  label: string;
}

export function UnlinkButton({ device, label }: IUnlinkButtonProps): ReactElement {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { refetch } = useDevice();
  const { mutate, isPending, error } = useUnlink();
  const [isAsking, setIsAsking] = useState(false);
  const warning = device.online ? '' : `\n\n${t('link.unlinkOffline')}`;

  function ask(): void {
    // The warning depends on whether the mattress is online now.
    void refetch();
    setIsAsking(true);
  }

  return (
    <>
      {error && <Notice tone="problem" message={errorText(error)} />}
      <Button label={label} variant="danger" onPress={ask} />
      <ConfirmSheet
        visible={isAsking}
        title={t('link.unlinkTitle')}
        message={t('link.unlinkNote') + warning}
        confirmLabel={t('link.unlinkConfirm')}
        busy={isPending}
        onConfirm={() => mutate(undefined, { onSettled: () => setIsAsking(false) })}
        onCancel={() => setIsAsking(false)}
      />
    </>
  );
}
