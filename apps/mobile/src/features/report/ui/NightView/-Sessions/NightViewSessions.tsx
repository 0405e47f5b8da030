import type { SessionSummary } from '@smart-mattress/contract';
import { usualOf } from '@smart-mattress/domain';
import { router, type Href } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { useTranslation } from '@/copy';
import { commentLink } from '@/features/common/lib/nightLinks';
import { useMissingEpochs, type NightWeek } from '@/hooks/useNights';
import { phoneTimeZone } from '@/platform/phoneTimeZone';
import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';
import { ChipTabs } from '@/ui/ChipTabs';
import { Deferred } from '@/ui/Deferred';
import { ListRow } from '@/ui/ListRow';
import { Notice } from '@/ui/Notice';
import { Skeleton } from '@/ui/Skeleton';

import { useReportWords } from '../../../lib/useReportWords';
import { CycleList } from '../../CycleList';
import { NightGraphs } from '../../NightGraphs';
import { NightHeadline } from '../../NightHeadline';
import { NightTotals } from '../../NightTotals';
import { ScoreParts } from '../../ScoreParts';

const GRAPHS_HEIGHT = 304;

interface INightViewSessionsProps {
  week: NightWeek;
  /** The night's main session, shown first. Tabs lead to its other sessions. */
  main: SessionSummary;
  isReadOnly: boolean;
}

export function NightViewSessions({
  week,
  main,
  isReadOnly,
}: INightViewSessionsProps): ReactElement {
  const words = useReportWords();
  const { t } = useTranslation();

  const [chosenId, setChosenId] = useState<string>();
  const fetched = useMissingEpochs(week);
  const night = main.nightOf;
  const sessions = week.sessions.filter(({ nightOf }) => nightOf === night);
  const session = sessions.find(({ id }) => id === chosenId) ?? main;
  const packed = week.packed.find(({ id }) => id === session.id);
  const usual =
    session.score === null
      ? null
      : usualOf([...week.earlier.flatMap((one) => one.sessions), ...week.sessions], night);

  function leaveFor(href: Href): void {
    // Puts the night in the route, so that Back returns to it. The history needs a frame to record it.
    router.setParams({ night });
    requestAnimationFrame(() => router.navigate(href));
  }

  function graphs(): ReactElement {
    if (packed) return <NightGraphs session={packed} />;
    if (fetched.failureCount > 0) return <Notice message={t('report.graph.needsConnection')} />;
    if (fetched.isFetching) return <Skeleton height={GRAPHS_HEIGHT} />;
    return <Notice message={t('report.graph.notSaved')} />;
  }

  return (
    <>
      {sessions.length > 1 && (
        <ChipTabs
          label={t('report.sessions')}
          options={sessions.map((one) => ({ value: one.id, label: words.span(one) }))}
          value={session.id}
          onChange={setChosenId}
        />
      )}
      <NightHeadline
        session={session}
        usual={usual}
        onOpenSavings={isReadOnly ? undefined : () => leaveFor('/savings')}
      />
      {graphs()}
      {session.timeZone !== phoneTimeZone() && (
        <AppText variant="note" tone="soft">
          {t('report.zone', { zone: session.timeZone })}
        </AppText>
      )}
      {/* These are below the fold, so the graphs need not wait for them. */}
      <Deferred>
        <NightTotals session={session} usual={usual} />
        {session.score !== null && <ScoreParts night={session} score={session.score} />}
        {packed && packed.cycles > 0 && <CycleList session={packed} />}
        {session.score !== null && !isReadOnly && (
          <Card rows variant="wash">
            <ListRow
              icon="message-circle"
              title={t('report.comment')}
              onPress={() => leaveFor(commentLink(night))}
            />
          </Card>
        )}
      </Deferred>
    </>
  );
}
