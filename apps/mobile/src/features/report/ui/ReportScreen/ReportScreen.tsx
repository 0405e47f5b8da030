import type { LocalDate } from '@smart-mattress/domain';
import { router } from 'expo-router';
import { useEffect, useRef, type ReactElement } from 'react';

import { useTranslation } from '@/copy';
import { Awaiting } from '@/features/common/ui/Awaiting';
import { useNightIndex } from '@/hooks/useNightIndex';
import { useRefreshAll } from '@/hooks/useRefreshAll';
import { ChipTabs } from '@/ui/ChipTabs';
import { Deferred } from '@/ui/Deferred';
import { EmptyState } from '@/ui/EmptyState';
import { Page, type IPageScroll } from '@/ui/Page';

import { clampDate } from '../../lib/periods';
import { openNightOverTrend } from '../../lib/routes';
import { useReportRange } from '../../lib/useReportRange';
import { useReportSelection } from '../../lib/useReportSelection';
import { ExportButton } from '../ExportButton';
import { NightView } from '../NightView';
import { TrendView } from '../TrendView';

const VIEWS = ['night', 'week', 'month'] as const;
const TO_TOP = { y: 0, animated: false };

function leaveReport(link: string, night: LocalDate): void {
  // Puts the night in the route, so that Back returns to it. The history needs a frame to record it.
  router.setParams({ night });
  requestAnimationFrame(() => router.navigate(link));
}

interface IReportScreenProps {
  /** For a lapsed or unlinked member: the report ends at the newest night and has no links. */
  isReadOnly?: boolean;
}

export function ReportScreen({ isReadOnly = false }: IReportScreenProps): ReactElement {
  const { t } = useTranslation();
  const index = useNightIndex();
  const range = useReportRange(isReadOnly);
  const refreshAll = useRefreshAll();
  const { view, date: chosenDate, linkedNight, select } = useReportSelection();
  const scroll = useRef<IPageScroll>(null);
  const showNight = (date: LocalDate): void => select({ view: 'night', date });
  // As a clean-up, since scrolling on the first draw would force an early layout.
  useEffect(() => () => scroll.current?.scrollTo(TO_TOP), [linkedNight, view]);

  const tabs = (
    <ChipTabs
      label={t('report.views.label')}
      options={VIEWS.map((value) => ({ value, label: t(`report.views.${value}`) }))}
      value={view}
      onChange={(tab) => select({ view: tab })}
    />
  );

  function content(): ReactElement {
    if (range === undefined)
      return <Awaiting query={index} title={t('report.unavailable')} height={520} />;
    if (range === null) return <EmptyState icon="moon" title={t('report.empty')} />;
    const date = clampDate(chosenDate ?? (isReadOnly ? range.to : range.lastNight), range);
    return (
      <>
        {tabs}
        {view === 'night' ? (
          <NightView
            date={date}
            range={range}
            onSelect={showNight}
            onLeave={isReadOnly ? undefined : leaveReport}
          />
        ) : (
          <TrendView
            key={view}
            kind={view}
            date={date}
            range={range}
            onStep={(next) => select({ date: next })}
            onOpen={isReadOnly ? showNight : openNightOverTrend}
          />
        )}
        <Deferred>
          <ExportButton />
        </Deferred>
      </>
    );
  }

  return (
    <Page scrollRef={scroll} onRefresh={isReadOnly ? undefined : refreshAll}>
      {content()}
    </Page>
  );
}
