import type { ReactElement } from 'react';

import { useRefreshAll } from '@/hooks/useRefreshAll';
import { Page } from '@/ui/Page';

import { useSavings } from '../../lib/useSavings';
import { useSavingsClock } from '../../lib/useSavingsClock';
import { NextMilestone } from '../NextMilestone';
import { ProgressCard } from '../ProgressCard';
import { RecordTiles } from '../RecordTiles';
import { SavingsPlaceholder } from '../SavingsPlaceholder';
import { WishList } from '../WishList';

export function RecordsScreen(): ReactElement {
  const savings = useSavings();
  const clock = useSavingsClock();
  const refreshAll = useRefreshAll();
  if (!savings) return <SavingsPlaceholder />;
  const { tally, wishes } = savings;
  return (
    <Page onRefresh={refreshAll}>
      <ProgressCard tally={tally} clock={clock} />
      <NextMilestone tally={tally} />
      <RecordTiles tally={tally} clock={clock} />
      <WishList wishes={wishes} tally={tally} today={clock.today} />
    </Page>
  );
}
