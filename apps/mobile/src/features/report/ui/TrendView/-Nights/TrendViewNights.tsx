import type { LocalDate } from '@smart-mattress/domain';
import { Fragment, type ReactElement } from 'react';

import { useFormat, useTranslation } from '@/copy';
import { Card } from '@/ui/Card';
import { Divider } from '@/ui/Divider';
import { ListRow } from '@/ui/ListRow';
import { SectionHeader } from '@/ui/SectionHeader';

import type { Slot } from '../../../lib/slotsOf';

interface ITrendViewNightsProps {
  slots: readonly Slot[];
  onOpen: (date: LocalDate) => void;
}

/** The charts' nights as rows, newest first, since a night in a month's chart is too narrow to tap. */
export function TrendViewNights({ slots, onOpen }: ITrendViewNightsProps): ReactElement | null {
  const format = useFormat();
  const { t } = useTranslation();
  const sessions = slots.flatMap(({ session }) => session ?? []).reverse();
  if (sessions.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('report.trend.list')} />
      <Card rows>
        {sessions.map(({ nightOf, asleepMin, score }, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            <ListRow
              title={format.dateWithWeekday(nightOf)}
              detail={t('report.asleep', { duration: format.duration(asleepMin) })}
              value={score === null ? t('report.notScored') : t('report.trend.score', { score })}
              valueTone={score === null ? 'soft' : 'accent'}
              onPress={() => onOpen(nightOf)}
            />
          </Fragment>
        ))}
      </Card>
    </>
  );
}
