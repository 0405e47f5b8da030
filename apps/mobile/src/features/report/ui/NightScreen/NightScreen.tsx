import type { LocalDate } from '@smart-mattress/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { useTranslation } from '@/copy';
import { closeScreen } from '@/features/common/lib/closeScreen';
import { linkedDate } from '@/features/common/lib/nightLinks';
import { TopBar } from '@/features/common/ui/TopBar';
import { Page } from '@/ui/Page';

import { clampDate } from '../../lib/periods';
import { useReportRange } from '../../lib/useReportRange';
import { NightView } from '../NightView';

/** A night's report, over the week or month that it was opened from. */
export function NightScreen(): ReactElement {
  const { t } = useTranslation();
  const range = useReportRange();
  const linkedNight = linkedDate(useLocalSearchParams().night);
  const [chosen, setChosen] = useState<LocalDate>();
  return (
    <>
      <TopBar title={t('report.title')} kind="back" onPress={closeScreen} />
      <Page>
        {range && (
          <NightView
            date={clampDate(chosen ?? linkedNight ?? range.lastNight, range)}
            range={range}
            onSelect={setChosen}
            onLeave={(link) => router.dismissTo(link)}
          />
        )}
      </Page>
    </>
  );
}
