import type { MonthTotal } from '@smart-mattress/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useFormat, useTranslation } from '@/copy';
import { AppText } from '@/ui/AppText';

import { styles } from './HistoryMonth.styles';

export function HistoryMonth({ month, points }: MonthTotal): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View style={styles.row} testID={`subtotal-${month}`}>
      <AppText variant="noteStrong" tone="soft" heading={3}>
        {format.month(month)}
      </AppText>
      <AppText variant="noteStrong" tone="soft">
        {t('savings.points', { count: points, points: format.number(points) })}
      </AppText>
    </View>
  );
}
