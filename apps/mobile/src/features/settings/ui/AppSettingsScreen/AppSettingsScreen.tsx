import Constants from 'expo-constants';
import type { ReactElement } from 'react';

import { useTranslation } from '@/copy';
import { LanguageChoice } from '@/features/common/ui/LanguageChoice';
import { SignOutButton } from '@/features/common/ui/SignOutButton';
import { MakerPageButton } from '@/features/link/ui/MakerPageButton';
import { UnlinkButton } from '@/features/link/ui/UnlinkButton';
import { NotificationChoices } from '@/features/notifications/ui/NotificationChoices';
import { useAccount } from '@/hooks/useAccount';
import { useMattress } from '@/hooks/useMattress';
import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';
import { Page } from '@/ui/Page';
import { SectionHeader } from '@/ui/SectionHeader';

import { MattressDetails } from '../MattressDetails';

export function AppSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const device = useMattress();
  const account = useAccount().data;
  return (
    <Page>
      <SectionHeader title={t('settings.language')} />
      <LanguageChoice />
      <NotificationChoices />
      <SectionHeader title={t('settings.mattress')} />
      <MattressDetails device={device} />
      <UnlinkButton device={device} label={t('link.unlink')} />
      <SectionHeader title={t('settings.account')} />
      {account && (
        <Card rows>
          <ListRow title={account.displayName} detail={account.email} />
        </Card>
      )}
      <MakerPageButton page="passwordReset" />
      <MakerPageButton page="help" />
      <SignOutButton />
      <AppText variant="note" tone="soft" centered>
        {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
      </AppText>
    </Page>
  );
}
