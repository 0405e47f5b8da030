import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/copy';
import { usePreferences } from '@/store/preferences';
import { AppText } from '@/ui/AppText';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { showToast } from '@/ui/Toast';

import { useChooseNotification, useIsOffering } from '../../lib/useNotificationChoice';
import { styles } from './NotificationOffer.styles';

function decline(): void {
  usePreferences.setState({ alarmOffer: 'answered' });
}

/** A card, since iOS would not open a sheet while the one that saved the alarm is closing. */
export function NotificationOffer(): ReactElement | null {
  const { t } = useTranslation();
  const choose = useChooseNotification();
  const isOffering = useIsOffering();
  const isFocused = useIsFocused();
  if (!isOffering || !isFocused) return null;

  async function accept(): Promise<void> {
    const isOn = await choose('alarm', true);
    showToast({
      message: t(isOn ? 'notifications.offer.accepted' : 'notifications.offer.refused'),
    });
  }

  return (
    <Card variant="wash" style={styles.card}>
      <AppText variant="sentenceStrong">{t('notifications.offer.title')}</AppText>
      <AppText variant="note">{t('notifications.offer.body')}</AppText>
      <View style={styles.buttons}>
        <Button
          label={t('notifications.offer.decline')}
          variant="quiet"
          onPress={decline}
          style={styles.button}
        />
        <Button
          label={t('notifications.offer.accept')}
          onPress={() => void accept()}
          style={styles.button}
        />
      </View>
    </Card>
  );
}
