import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/copy';
import { IconButton } from '@/ui/IconButton';

import type { ReportPlace } from '../../lib/useReportPlace';
import { styles } from './PeriodStepper.styles';

interface IPeriodStepperProps {
  view: ReportPlace['view'];
  hasPrevious: boolean;
  hasNext: boolean;
  onStep: (direction: -1 | 1) => void;
  /** The name of the period, between the arrows. */
  children: ReactNode;
}

export function PeriodStepper({
  view,
  hasPrevious,
  hasNext,
  onStep,
  children,
}: IPeriodStepperProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-left"
        label={t(`report.previous.${view}`)}
        disabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      <View style={styles.name}>{children}</View>
      <IconButton
        icon="chevron-right"
        label={t(`report.next.${view}`)}
        disabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </View>
  );
}
