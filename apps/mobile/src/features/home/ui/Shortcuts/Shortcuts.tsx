import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/copy';
import { Button } from '@/ui/Button';

import { styles } from './Shortcuts.styles';

const ROUTES = ['control', 'report', 'schedules'] as const;

export function Shortcuts(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.shortcuts}>
      {ROUTES.map((route) => (
        <Button
          key={route}
          label={t(`home.${route}`)}
          variant="outline"
          onPress={() => router.navigate(`/${route}`)}
          style={styles.shortcut}
        />
      ))}
    </View>
  );
}
