import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/copy';
import { CheckInSheet } from '@/features/checkIn/ui/CheckInSheet';
import { CoachCard } from '@/features/coach/ui/CoachCard';
import { LastNightBlock } from '@/features/report/ui/LastNightBlock';
import { UpNextCard } from '@/features/schedules/ui/UpNextCard';
import { useLastNight } from '@/hooks/useLastNight';
import { useMattress } from '@/hooks/useMattress';
import { useRefreshAll } from '@/hooks/useRefreshAll';
import { Button } from '@/ui/Button';
import { Page } from '@/ui/Page';

import { MattressStatus } from '../MattressStatus';
import { styles } from './HomeScreen.styles';

const SHORTCUTS = ['control', 'report', 'schedules'] as const;

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const lastNight = useLastNight();
  return (
    <Page onRefresh={useRefreshAll()}>
      <MattressStatus device={useMattress()} />
      <LastNightBlock />
      {lastNight && <CoachCard night={lastNight.date} />}
      <UpNextCard />
      <View style={styles.shortcuts}>
        {SHORTCUTS.map((route) => (
          <Button
            key={route}
            label={t(`home.${route}`)}
            variant="outline"
            onPress={() => router.navigate(`/${route}`)}
            style={styles.shortcut}
          />
        ))}
      </View>
      <CheckInSheet />
    </Page>
  );
}
