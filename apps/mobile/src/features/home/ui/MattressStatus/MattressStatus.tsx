import type { Device } from '@smart-mattress/contract';
import { toWallTime } from '@smart-mattress/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useFormat, useTranslation } from '@/copy';
import { useNow } from '@/hooks/useNow';
import { useReachability } from '@/hooks/useReachability';
import { AppText } from '@/ui/AppText';
import { Icon } from '@/ui/Icon';

import { styles } from './MattressStatus.styles';

const LOOKS = {
  online: { icon: 'wifi', tone: 'good' },
  offline: { icon: 'wifi-off', tone: 'caution' },
  unknown: { icon: 'help-circle', tone: 'soft' },
} as const;

export function MattressStatus({ device }: { device: Device }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = toWallTime(device.utcOffsets, useNow()).date;
  const reported = device.online ? 'online' : 'offline';
  // A cached "online" proves nothing while the server is out of reach.
  const state = useReachability() === 'online' ? reported : 'unknown';
  const { icon, tone } = LOOKS[state];

  function withLastSeen(status: string): string {
    if (device.lastSeenAt === null) return status;
    const { date, time } = toWallTime(device.utcOffsets, Date.parse(device.lastSeenAt));
    const when = date === today ? time : `${format.dateShort(date)} ${time}`;
    return t('home.seen', { status, when });
  }

  return (
    <View style={styles.row}>
      <Icon name={icon} size={16} tone={tone} />
      <AppText variant="note" tone={tone} style={styles.words}>
        {withLastSeen(t(`home.${state}`))}
      </AppText>
    </View>
  );
}
