import { useEffect, useState, type ReactElement } from 'react';

import { useTranslation } from '@/copy';
import { useQueue } from '@/hooks/useQueue';
import { signOut } from '@/store/session';
import { Button } from '@/ui/Button';
import { ConfirmSheet } from '@/ui/ConfirmSheet';

/** Asks first only when signing out would lose something. */
export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const unsent = useQueue('scheduleEdits').length;
  const [isLeaving, setIsLeaving] = useState(false);

  // The last edit may also be sent while the question is open.
  useEffect(() => {
    if (isLeaving && unsent === 0) void signOut();
  }, [isLeaving, unsent]);

  return (
    <>
      <Button label={t('auth.signOut')} variant="quiet" onPress={() => setIsLeaving(true)} />
      <ConfirmSheet
        visible={isLeaving && unsent > 0}
        title={t('auth.signOutTitle')}
        message={t('auth.signOutUnsent', { count: unsent })}
        confirmLabel={t('auth.signOutAnyway')}
        onConfirm={() => void signOut()}
        onCancel={() => setIsLeaving(false)}
      />
    </>
  );
}
