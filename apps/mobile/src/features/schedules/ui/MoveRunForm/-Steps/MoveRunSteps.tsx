import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/copy';
import { AppText } from '@/ui/AppText';
import { Button } from '@/ui/Button';

import { styles } from './MoveRunSteps.styles';

const STEPS_MIN = { earlier: [-60, -30, -15], later: [15, 30, 60] };

export function MoveRunSteps({ onStep }: { onStep: (minutes: number) => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.groups}>
      {(['earlier', 'later'] as const).map((direction) => (
        <View key={direction} style={styles.group}>
          <AppText aria-hidden variant="axis" tone="soft" centered>
            {t(`schedules.once.${direction}`)}
          </AppText>
          <View style={styles.steps}>
            {STEPS_MIN[direction].map((step) => (
              <Button
                key={step}
                variant="outline"
                label={`${step < 0 ? '−' : '+'}${Math.abs(step)}`}
                aria-label={t(`schedules.once.step.${direction}`, { minutes: Math.abs(step) })}
                onPress={() => onStep(step)}
                style={styles.step}
              />
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}
