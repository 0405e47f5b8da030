import type { ReactElement } from 'react';

import { useSavings } from '../../lib/useSavings';
import { useSavingsClock } from '../../lib/useSavingsClock';
import { useSavingsNews } from '../../lib/useSavingsNews';
import { HistoryList } from '../HistoryList';
import { SavingsOverview } from '../SavingsOverview';
import { SavingsPlaceholder } from '../SavingsPlaceholder';

export function SavingsScreen(): ReactElement {
  const savings = useSavings();
  const clock = useSavingsClock();
  const news = useSavingsNews(savings, clock.lastNight);
  if (!savings) return <SavingsPlaceholder />;
  return (
    <HistoryList tally={savings.tally} clock={clock} newNights={news.nights}>
      <SavingsOverview savings={savings} clock={clock} news={news} />
    </HistoryList>
  );
}
