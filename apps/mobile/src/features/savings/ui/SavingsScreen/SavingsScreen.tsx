import { useCallback, type ReactElement } from 'react';

import { useRefreshAll } from '@/hooks/useRefreshAll';
import { ListPage } from '@/ui/ListPage';
import { Skeleton } from '@/ui/Skeleton';

import { useHistoryRows, type HistoryRow } from '../../lib/useHistoryRows';
import { useNewPoints } from '../../lib/useNewPoints';
import { usePoints, useTally } from '../../lib/useSavingsQueries';
import { HistoryLine } from '../HistoryLine';
import { HistoryMonth } from '../HistoryMonth';
import { SavingsOverview } from '../SavingsOverview';
import { styles } from './SavingsScreen.styles';

const keyOf = (row: HistoryRow): string => (row.kind === 'month' ? row.month : row.entry.nightOf);
const kindOf = (row: HistoryRow): string => row.kind;

const SCREENS_READ_AHEAD = 2;

export function SavingsScreen(): ReactElement {
  const tally = useTally();
  const { rows, hasMore, showMore } = useHistoryRows(tally, usePoints().data?.entries);
  const news = useNewPoints(tally);
  const refreshAll = useRefreshAll();

  const renderRow = useCallback(
    ({ item }: { item: HistoryRow }) =>
      item.kind === 'month' ? (
        <HistoryMonth month={item.month} points={item.points} />
      ) : (
        <HistoryLine {...item} isNew={news.nights.includes(item.entry.nightOf)} />
      ),
    [news],
  );

  return (
    <ListPage
      testID="savings"
      data={rows}
      keyExtractor={keyOf}
      getItemType={kindOf}
      renderItem={renderRow}
      onEndReached={showMore}
      onEndReachedThreshold={SCREENS_READ_AHEAD}
      ListHeaderComponent={<SavingsOverview newPoints={news.points} hasHistory={rows.length > 0} />}
      ListFooterComponent={hasMore ? <Skeleton height={52} /> : null}
      ListFooterComponentStyle={styles.footer}
      onRefresh={refreshAll}
    />
  );
}
