import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '@/theme';

import { AppText } from '../AppText';
import { Card } from '../Card';
import { styles } from './StatTile.styles';

interface IStatTileProps {
  label: string;
  value: string;
  /** A line under the value. */
  note?: string;
  onPress?: () => void;
}

export function StatTile({ label, value, note, onPress }: IStatTileProps): ReactElement {
  const isWide = useIsLargeText();
  return (
    <Card accessible onPress={onPress} style={[styles.tile, isWide && styles.wide]}>
      <AppText variant="note" tone="soft">
        {label}
      </AppText>
      <AppText variant="figure">{value}</AppText>
      {note !== undefined && (
        <AppText variant="note" tone="soft">
          {note}
        </AppText>
      )}
    </Card>
  );
}

/** Lays tiles out two to a row, or one with large text. */
export function StatGrid({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.grid}>{children}</View>;
}
