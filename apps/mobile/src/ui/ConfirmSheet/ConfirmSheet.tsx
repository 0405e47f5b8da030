import type { ReactElement } from 'react';

import { useTranslation } from '@/copy';

import { AppText } from '../AppText';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';

interface IConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;

  busy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before something that cannot be undone. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,

  busy,
  onConfirm,
  onCancel,
}: IConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet title={title} busy={busy} onClose={onCancel}>
      <AppText>{message}</AppText>
      <Button label={confirmLabel} variant="danger" busy={busy} onPress={onConfirm} />
      <Button
        label={cancelLabel ?? t('common.cancel')}
        variant="outline"
        disabled={busy}
        onPress={onCancel}
      />
    </BottomSheet>
  );
}
