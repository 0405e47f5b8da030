import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '../IconButton';
import { styles } from './Stepper.styles';

interface IStepperProps {
  /** For screen readers. */
  labels: { previous: string; next: string };
  hasPrevious: boolean;
  hasNext: boolean;
  onStep: (direction: -1 | 1) => void;
  /** The name of the period, between the arrows. */
  children: ReactNode;
}

export function Stepper({
  labels,
  hasPrevious,
  hasNext,
  onStep,
  children,
}: IStepperProps): ReactElement {
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-left"
        label={labels.previous}
        disabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      <View style={styles.name}>{children}</View>
      <IconButton
        icon="chevron-right"
        label={labels.next}
        disabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </View>
  );
}
