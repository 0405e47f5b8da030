import type { LocalDate, Tally } from '@smart-mattress/domain';
import { useDeferredValue, type ReactElement } from 'react';

import { useRefreshAll } from '@/hooks/useRefreshAll';
import { ListPage } from '@/ui/ListPage';

import { historyRows, type HistoryRow } from '../../lib/historyRows';
import { useMarkedAway } from '../../lib/useMarkedAway';
import type { SavingsClock } from '../../lib/useSavingsClock';
import { EmptyNightsLine } from '../EmptyNightsLine';
import { EntryLine } from '../EntryLine';
import { HistoryMonth } from '../HistoryMonth';

interface IHistoryListProps {
  tally: Tally;
  clock: SavingsClock;
  newNights: readonly LocalDate[];
  /** Scrolls with the list, above it. */
  children: ReactElement;
}

/** Every other frame. The list lays out all of its rows at each event, and draws well ahead. */
const SCROLL_EVENT_MS = 30;

const keyOf = (row: HistoryRow): string => row.key;
const kindOf = (row: HistoryRow): string => row.kind;

export function HistoryList({
  tally,
  clock,
  newNights,
  children,
}: IHistoryListProps): ReactElement {
  const markedAway = useMarkedAway();
  const { overNight, today } = clock;
  const refreshAll = useRefreshAll();
  // The rows begin below the first screenful, and measuring them would hold it up.
  const hasOpened = useDeferredValue(true, false);

  const renderRow = ({ item }: { item: HistoryRow }): ReactElement => {
    if (item.kind === 'month') return <HistoryMonth month={item.key} points={item.points} />;
    const ends = { isFirst: item.isFirst, isLast: item.isLast };
    if (item.kind === 'empty')
      return <EmptyNightsLine nights={item.nights} today={today} {...ends} />;
    return (
      <EntryLine
        entry={item.entry}
        isNew={newNights.includes(item.key)}
        isProvisional={item.entry === tally.provisional}
        {...ends}
      />
    );
  };

  return (
    <ListPage
      testID="savings"
      data={hasOpened ? historyRows(tally, markedAway, overNight) : []}
      keyExtractor={keyOf}
      getItemType={kindOf}
      renderItem={renderRow}
      ListHeaderComponent={children}
      scrollEventThrottle={SCROLL_EVENT_MS}
      onRefresh={refreshAll}
    />
  );
}
