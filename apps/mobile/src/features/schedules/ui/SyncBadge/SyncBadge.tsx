import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/copy';
import { AppText } from '@/ui/AppText';
import { Icon } from '@/ui/Icon';

import { styles } from './SyncBadge.styles';

const LOOKS = {
  waiting: { icon: 'smartphone', tone: 'caution' },
  pending: { icon: 'clock', tone: 'caution' },
  synced: { icon: 'check', tone: 'good' },
  warming: { icon: 'thermometer', tone: 'good' },
  unsupported: { icon: 'alert-triangle', tone: 'caution' },
  error: { icon: 'alert-circle', tone: 'problem' },
  refused: { icon: 'alert-circle', tone: 'problem' },
} as const;

export function SyncBadge({ state }: { state: keyof typeof LOOKS | 'held' }): ReactElement {
  const { t } = useTranslation();
  // To the sleeper, a run that the mattress holds and a synced schedule are the same thing.
  const shown = state === 'held' ? 'synced' : state;
  const { icon, tone } = LOOKS[shown];
  return (
    <View style={styles.badge}>
      <Icon name={icon} size={14} tone={tone} />
      <AppText variant="note" tone={tone} style={styles.word}>
        {t(`schedules.state.${shown}`)}
      </AppText>
    </View>
  );
}
