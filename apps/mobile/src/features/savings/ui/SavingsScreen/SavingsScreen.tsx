import type { ReactElement } from 'react';

import { useRefreshAll } from '@/hooks/useRefreshAll';
import { ListPage } from '@/ui/ListPage';

import { historyRows, type HistoryRow } from '../../lib/historyRows';
import { useNewPoints } from '../../lib/useNewPoints';
import { useTally } from '../../lib/useTally';
import { HistoryLine } from '../HistoryLine';
import { HistoryMonth } from '../HistoryMonth';
import { SavingsOverview } from '../SavingsOverview';

const keyOf = (row: HistoryRow): string => (row.kind === 'month' ? row.month : row.entry.nightOf);
const kindOf = (row: HistoryRow): string => row.kind;

export function SavingsScreen(): ReactElement {
  const tally = useTally();
  const news = useNewPoints(tally);
  const refreshAll = useRefreshAll();

  return (
    <ListPage
      testID="savings"
      data={tally && historyRows(tally)}
      keyExtractor={keyOf}
      getItemType={kindOf}
      renderItem={({ item }) =>
        item.kind === 'month' ? (
          <HistoryMonth month={item.month} points={item.points} />
        ) : (
          <HistoryLine {...item} isNew={news.nights.includes(item.entry.nightOf)} />
        )
      }
      ListHeaderComponent={<SavingsOverview tally={tally} newPoints={news.points} />}
      onRefresh={refreshAll}
    />
  );
}
