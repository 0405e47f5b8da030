import type { ReactElement } from 'react';

import { useTranslation } from '@/copy';
import { SignOutButton } from '@/features/common/ui/SignOutButton';
import { useReachability } from '@/hooks/useReachability';
import { EmptyState } from '@/ui/EmptyState';
import { Page } from '@/ui/Page';
import { Skeleton } from '@/ui/Skeleton';

/** Shown while someone is signed in but their account is not cached, until the server answers. */
export function AccountLoadingScreen(): ReactElement {
  const { t } = useTranslation();
  const reachability = useReachability();
  return (
    <Page headerless centered>
      {reachability === 'online' ? (
        <Skeleton height={160} />
      ) : (
        <>
          <EmptyState
            icon="wifi-off"
            title={t(`shell.${reachability}`)}
            message={t('shell.waiting')}
          />
          <SignOutButton />
        </>
      )}
    </Page>
  );
}
