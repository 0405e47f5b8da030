import type { SessionSummary } from '@smart-mattress/contract';
import { deepMinBetween } from '@smart-mattress/domain';
import { Fragment, type ReactElement } from 'react';

import { useFormat, useTranslation } from '@/copy';
import { AppText } from '@/ui/AppText';
import { Divider } from '@/ui/Divider';
import { ListRow } from '@/ui/ListRow';

import { useReportWords } from '../../lib/useReportWords';
import { styles } from './CycleList.styles';

interface ICycleListProps {
  session: SessionSummary;
  stages: string;
}

export function CycleList({ session, stages }: ICycleListProps): ReactElement {
  const format = useFormat();
  const words = useReportWords();
  const { t } = useTranslation();
  return (
    <>
      {session.cycleBounds.map(([start, end], index) => (
        <Fragment key={start}>
          <Divider />
          <ListRow
            title={t('report.cycles.name', { number: index + 1 })}
            detail={words.span(session, start, end)}
            value={t('report.cycles.deep', {
              duration: format.duration(deepMinBetween(stages, start, end)),
            })}
          />
        </Fragment>
      ))}
      <AppText variant="note" tone="soft" style={styles.about}>
        {t('report.cycles.about')}
      </AppText>
    </>
  );
}
