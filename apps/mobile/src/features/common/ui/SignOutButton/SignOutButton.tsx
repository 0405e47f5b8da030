import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import { useTranslation } from '@/copy';
import { useIsMember } from '@/hooks/useAccount';
import { useErrorText } from '@/hooks/useErrorText';
import { useNightIndex } from '@/hooks/useNightIndex';
import { useEditCount } from '@/hooks/useOutbox';
import { signOut } from '@/store/auth';
import { Button } from '@/ui/Button';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { showToast } from '@/ui/Toast';

/** Asks first only when signing out would lose something. */
export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const unsent = useEditCount();
  const [isLeaving, setIsLeaving] = useState(false);
  const errorText = useErrorText();
  const isMember = useIsMember();
  const hasReports = Boolean(useNightIndex().data?.oldestNight);
  const warning = [
    unsent > 0 && t('auth.signOutUnsent', { count: unsent }),
    !isMember && hasReports && t('auth.signOutLapsed'),
  ]
    .filter(Boolean)
    .join('\n\n');

  function leave(): void {
    signOut().catch((error: unknown) => {
      setIsLeaving(false);
      showToast({ message: errorText(error) });
    });
  }
  const leaveUnasked = useEffectEvent(leave);

  // The last edit may also be sent while the question is open.
  useEffect(() => {
    if (isLeaving && !warning) leaveUnasked();
  }, [isLeaving, warning]);

  return (
    <>
      <Button label={t('auth.signOut')} variant="quiet" onPress={() => setIsLeaving(true)} />
      {isLeaving && warning !== '' && (
        <ConfirmSheet
          title={t('auth.signOutTitle')}
          message={warning}
          confirmLabel={t('auth.signOutAnyway')}
          onConfirm={leave}
          onCancel={() => setIsLeaving(false)}
        />
      )}
    </>
  );
}
