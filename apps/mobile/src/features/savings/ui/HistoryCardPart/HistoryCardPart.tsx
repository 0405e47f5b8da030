import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { ListRow } from '@/ui/ListRow';

import type { CardEnds } from '../../lib/historyRows';
import { useStyles } from './HistoryCardPart.styles';

type IHistoryCardPartProps = CardEnds & ComponentProps<typeof ListRow>;

/** A row with its share of the month's card, which the list cannot draw as one view. */
export function HistoryCardPart({ isFirst, isLast, ...row }: IHistoryCardPartProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.line, isFirst && styles.first, isLast && styles.last]}>
      <ListRow style={!isLast && styles.divided} {...row} />
    </View>
  );
}
