import type { ReactElement } from 'react';

import { useTranslation } from '@/copy';
import { useSignedIn } from '@/hooks/useSignedIn';
import { notifier } from '@/platform/notifier';
import type { NotificationKind } from '@/platform/notifier.typings';
import { usePreferences } from '@/store/preferences';
import { Card } from '@/ui/Card';
import { Divider } from '@/ui/Divider';
import { ListRow } from '@/ui/ListRow';
import { Notice } from '@/ui/Notice';
import { SectionHeader } from '@/ui/SectionHeader';
import { Toggle } from '@/ui/Toggle';

import { PERMISSION_KEY } from '../../lib/permissionKey';
import { useNotificationPermission } from '../../lib/useNotificationChoice';

export function NotificationChoices(): ReactElement {
  const { t } = useTranslation();
  const { queries } = useSignedIn();
  const wanted = usePreferences(({ notifications }) => notifications);
  const permission = useNotificationPermission();
  const { openSystemSettings } = notifier;
  // After a first refusal Android would still ask again, and so does not call it denied.
  const isBlocked =
    permission === 'denied' || (permission === 'undetermined' && (wanted.alarm || wanted.report));

  async function choose(kind: NotificationKind, isOn: boolean): Promise<void> {
    if (isOn) queries.setQueryData(PERMISSION_KEY, await notifier.askPermission());
    // Kept though refused, so that allowing it in the system's settings is all that is left to do.
    usePreferences.setState(({ notifications }) => ({
      notifications: { ...notifications, [kind]: isOn },
    }));
  }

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
          action={
            openSystemSettings
              ? { label: t('notifications.openSettings'), onPress: () => void openSystemSettings() }
              : undefined
          }
        />
      )}
    </>
  );
}
