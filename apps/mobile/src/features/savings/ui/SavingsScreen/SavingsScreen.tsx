import type { ReactElement } from 'react';

import { useSavings } from '../../lib/useSavings';
import { useSavingsClock } from '../../lib/useSavingsClock';
import { useSavingsNews } from '../../lib/useSavingsNews';
import { HistoryList } from '../HistoryList';
import { SavingsOverview } from '../SavingsOverview';
import { SavingsPlaceholder } from '../SavingsPlaceholder';

export function SavingsScreen(): ReactElement {
  const savings = useSavings();
  const news = useSavingsNews(savings, useSavingsClock().lastNight);
  if (!savings) return <SavingsPlaceholder />;
  return (
    <HistoryList tally={savings.tally} newNights={news.nights}>
      <SavingsOverview savings={savings} news={news} />
    </HistoryList>
  );
}
