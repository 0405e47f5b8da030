import { listUnconfirmed, type LocalDate } from '@smart-mattress/domain';
import { Fragment, type ReactElement } from 'react';

import { useTranslation } from '@/copy';
import { useAwayRanges } from '@/hooks/useAwayRanges';
import type { RatedNight } from '@/storage/nightReader';
import { Card } from '@/ui/Card';
import { Divider } from '@/ui/Divider';
import { SectionHeader } from '@/ui/SectionHeader';

import { NightRow } from '../../NightRow';

interface ITrendViewNightsProps {
  slots: readonly RatedNight[];
  onOpen: (date: LocalDate) => void;
}

/** The charts' nights as rows, newest first, since a night in a month's chart is too narrow to tap. */
export function TrendViewNights({ slots, onOpen }: ITrendViewNightsProps): ReactElement | null {
  const { t } = useTranslation();
  const away = useAwayRanges();
  const nights = slots.filter(({ sessions, rating }) => sessions.length > 0 || rating).reverse();
  if (nights.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('report.trend.list')} />
      <Card rows>
        {nights.map((night, index) => (
          <Fragment key={night.nightOf}>
            {index > 0 && <Divider />}
            <NightRow
              night={night}
              isUnconfirmed={listUnconfirmed(night, away).length > 0}
              onPress={() => onOpen(night.nightOf)}
            />
          </Fragment>
        ))}
      </Card>
    </>
  );
}
