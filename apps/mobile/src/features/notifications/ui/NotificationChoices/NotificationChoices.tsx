import type { ReactElement } from 'react';

import { useTranslation } from '@/copy';
import { HAS_BACKGROUND_TASK } from '@/platform/backgroundTask';
import { notifier } from '@/platform/notifier';
import type { NotificationKind } from '@/platform/notifier.typings';
import { usePreferences } from '@/store/preferences';
import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';
import { Divider } from '@/ui/Divider';
import { ListRow } from '@/ui/ListRow';
import { Notice } from '@/ui/Notice';
import { SectionHeader } from '@/ui/SectionHeader';
import { Toggle } from '@/ui/Toggle';

import {
  useChooseNotification,
  useIsAlarmMuted,
  useNotificationPermission,
} from '../../lib/useNotificationChoice';

export function NotificationChoices(): ReactElement {
  const { t } = useTranslation();
  const choose = useChooseNotification();
  const isMuted = useIsAlarmMuted();
  const wanted = usePreferences(({ notifications }) => notifications);
  const permission = useNotificationPermission();
  const { openSystemSettings } = notifier;
  const openSettings = openSystemSettings
    ? { label: t('notifications.openSettings'), onPress: () => void openSystemSettings() }
    : undefined;
  // After a first refusal Android would still ask again, and so does not call it denied.
  const isBlocked =
    permission === 'denied' || (permission === 'undetermined' && (wanted.alarm || wanted.report));

  const renderRow = (kind: NotificationKind): ReactElement => (
    <ListRow
      title={t(`notifications.${kind}.label`)}
      detail={t(`notifications.${kind}.detail`)}
      trailing={
        <Toggle
          label={t(`notifications.${kind}.label`)}
          value={wanted[kind] && permission === 'granted'}
          onChange={(isOn) => void choose(kind, isOn)}
        />
      }
    />
  );

  return (
    <>
      <SectionHeader title={t('notifications.title')} />
      <Card rows>
        {renderRow('alarm')}
        <Divider />
        {renderRow('report')}
      </Card>
      {isBlocked && (
        <Notice
          icon="bell-off"
          title={t('notifications.blocked')}
          message={t(
            openSystemSettings ? 'notifications.allowOnPhone' : 'notifications.allowInBrowser',
          )}
          action={openSettings}
        />
      )}
      {isMuted && (
        <Notice
          tone="caution"
          icon="bell-off"
          title={t('notifications.muted')}
          message={t('notifications.allowSound')}
          action={openSettings}
        />
      )}
      <AppText variant="note" tone="soft">
        {t(HAS_BACKGROUND_TASK ? 'notifications.whenShut' : 'notifications.onlyWhileOpen')}
      </AppText>
    </>
  );
}
