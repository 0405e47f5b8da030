import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { useTranslation } from '@/copy';
import { SignOutButton } from '@/features/common/ui/SignOutButton';
import { MakerPageButton } from '@/features/link/ui/MakerPageButton';
import { AlarmCard } from '@/features/control/ui/AlarmCard';
import { HeaterOffCard } from '@/features/control/ui/HeaterOffCard';
import { PastReportsButton } from '@/features/link/ui/PastReportsButton';
import { UnlinkButton } from '@/features/link/ui/UnlinkButton';
import { useAccount } from '@/hooks/useAccount';
import { useDevice } from '@/hooks/useDevice';
import { useErrorText } from '@/hooks/useErrorText';
import { useHasUnsentPlanEdits } from '@/hooks/useOutbox';
import { AppText } from '@/ui/AppText';
import { BrandMark } from '@/ui/BrandMark';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Notice } from '@/ui/Notice';
import { Page } from '@/ui/Page';

export function MembershipScreen(): ReactElement {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const account = useAccount();
  const device = useDevice().data;
  const hasUnsent = useHasUnsentPlanEdits();
  const recheck = useMutation({ mutationFn: () => account.refetch({ throwOnError: true }) });

  return (
    <Page headerless centered>
      {device && <AlarmCard inPage />}
      {device && <HeaterOffCard />}
      <BrandMark size={56} />
      <AppText variant="headline" heading={1}>
        {t('auth.membership.title')}
      </AppText>
      <AppText tone="soft">{t('auth.membership.message')}</AppText>
      {hasUnsent && <Notice tone="caution" message={t('auth.membership.unsent')} />}
      {recheck.error && <Notice tone="problem" message={errorText(recheck.error)} />}
      {recheck.isSuccess && account.data && (
        <Notice message={t('auth.membership.stillInactive', { email: account.data.email })} />
      )}
      <Button
        label={t('auth.membership.recheck')}
        busy={recheck.isPending}
        onPress={() => recheck.mutate()}
      />
      <MakerPageButton page="join" />
      <PastReportsButton label={t('auth.membership.savedReports')} />
      {device && (
        <Card>
          <AppText variant="note">{t('auth.membership.alarmsRunning')}</AppText>
          <UnlinkButton device={device} label={t('auth.membership.stopAlarms')} />
        </Card>
      )}
      <MakerPageButton page="help" />
      <SignOutButton />
    </Page>
  );
}
