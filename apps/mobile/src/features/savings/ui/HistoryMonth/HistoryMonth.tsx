import type { MonthTotal } from '@smart-mattress/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useFormat } from '@/copy';
import { AppText } from '@/ui/AppText';

import { usePointsText } from '../../lib/usePointsText';
import { styles } from './HistoryMonth.styles';

export function HistoryMonth({ month, points }: Omit<MonthTotal, 'entries'>): ReactElement {
  const pointsText = usePointsText();
  const format = useFormat();
  return (
    <View style={styles.row} testID={`subtotal-${month}`}>
      <AppText variant="noteStrong" tone="soft" heading={3}>
        {format.month(month)}
      </AppText>
      <AppText variant="noteStrong" tone="soft">
        {pointsText(points)}
      </AppText>
    </View>
  );
}
