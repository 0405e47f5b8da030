import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useTranslation } from '@/copy';
import { closeScreen } from '@/features/common/lib/closeScreen';
import { linkedDate } from '@/features/common/lib/nightLinks';
import { Awaiting } from '@/features/common/ui/Awaiting';
import { TopBar } from '@/features/common/ui/TopBar';
import { useNightWeek } from '@/hooks/useNights';
import { EmptyState } from '@/ui/EmptyState';
import { Page } from '@/ui/Page';

import { periodOf } from '../../lib/periods';
import { nightOn } from '../../lib/slotsOf';
import { useReportRange } from '../../lib/useReportRange';
import { MissingGraphs } from '../MissingGraphs';
import { CorrectionForm } from './-Form';
import { CorrectionNotMe } from './-NotMe';

/** No session is this old, so a link with no night finds none. */
const NO_NIGHT = '1900-01-01';

export function CorrectionScreen(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const date = linkedDate(params.night) ?? NO_NIGHT;
  const lastDate = useReportRange()?.to ?? date;
  // The same week as the report's, which has been read already.
  const query = useNightWeek(periodOf('week', date, lastDate).from);
  const week = query.data;
  const session = week?.sessions.find(({ id }) => id === params.session);
  const packed = week?.packed.find(({ id }) => id === params.session);

  function placeholder(): ReactElement {
    if (!week) return <Awaiting query={query} title={t('report.unavailable')} height={320} />;
    if (!session) return <EmptyState icon="moon" title={t('report.correction.gone')} />;
    return (
      <>
        <MissingGraphs cached={{ sessions: [session], packed: [] }} />
        <CorrectionNotMe session={session} />
      </>
    );
  }

  return (
    <>
      <TopBar title={t('report.correction.open')} kind="back" onPress={closeScreen} />
      {packed ? (
        <CorrectionForm session={packed} night={nightOn(packed.nightOf, week!.nights)} />
      ) : (
        <Page>{placeholder()}</Page>
      )}
    </>
  );
}
