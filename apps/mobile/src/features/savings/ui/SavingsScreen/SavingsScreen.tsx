import { FlashList } from '@shopify/flash-list';
import { useCallback, type ReactElement } from 'react';

import { useRefreshAll } from '@/hooks/useRefreshAll';
import { Page, usePageContentStyle, useRefreshControl } from '@/ui/Page';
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

/** Otherwise the list would follow its first row, and push the balance out of view as it loads. */
const STAY_AT_TOP = { disabled: true };
const SCREENS_READ_AHEAD = 2;

export function SavingsScreen(): ReactElement {
  const content = usePageContentStyle();
  const tally = useTally();
  const { rows, hasMore, showMore } = useHistoryRows(tally, usePoints().data?.entries);
  const news = useNewPoints(tally);
  const refreshControl = useRefreshControl(useRefreshAll());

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
    <Page scroll={false} testID="savings">
      <FlashList
        testID="savings-list"
        data={rows}
        keyExtractor={keyOf}
        getItemType={kindOf}
        renderItem={renderRow}
        onEndReached={showMore}
        onEndReachedThreshold={SCREENS_READ_AHEAD}
        maintainVisibleContentPosition={STAY_AT_TOP}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={content}
        ListHeaderComponent={
          <SavingsOverview newPoints={news.points} hasHistory={rows.length > 0} />
        }
        ListFooterComponent={hasMore ? <Skeleton height={52} /> : null}
        ListFooterComponentStyle={styles.footer}
        refreshControl={refreshControl}
      />
    </Page>
  );
}
