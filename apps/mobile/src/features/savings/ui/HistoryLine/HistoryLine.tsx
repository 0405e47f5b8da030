import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/ui/AppText';
import { Tappable } from '@/ui/Tappable';

import type { CardEnds } from '../../lib/historyRows';
import { useStyles } from './HistoryLine.styles';

interface IHistoryLineProps extends CardEnds {
  testID: string;
  dates: string;
  detail: string;
  onPress?: () => void;
  /** At the end of the line. */
  children: ReactNode;
}

/** It has fewer views than `ListRow`, since a brisk scroll redraws one in most frames. */
export function HistoryLine({
  testID,
  dates,
  detail,
  isFirst,
  isLast,
  onPress,
  children,
}: IHistoryLineProps): ReactElement {
  const styles = useStyles();
  const Line = onPress ? Tappable : View;
  return (
    <Line
      testID={testID}
      onPress={onPress}
      style={[styles.line, isFirst && styles.first, isLast && styles.last]}
    >
      <View style={styles.words}>
        <AppText>{dates}</AppText>
        <AppText variant="note" tone="soft">
          {detail}
        </AppText>
      </View>
      {children}
    </Line>
  );
}
