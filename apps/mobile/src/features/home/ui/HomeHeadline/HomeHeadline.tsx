import type { LocalDate } from '@smart-mattress/domain';
import type { ReactElement } from 'react';

import { useFormat, useTranslation } from '@/copy';
import { useAlarmHeadline } from '@/features/schedules/lib/useAlarmHeadline';
import { usePlans } from '@/features/schedules/lib/usePlans';
import { AppText } from '@/ui/AppText';

import type { Focus } from '../../lib/chooseFocus';

interface IHomeHeadlineProps {
  /** Last night brings a headline of its own. */
  focus: Exclude<Focus, 'lastNight'>;
  awayUntil: LocalDate | undefined;
}

export function HomeHeadline({ focus, awayUntil }: IHomeHeadlineProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const alarm = useAlarmHeadline(usePlans());
  const text = {
    nextSleep: alarm?.text,
    inBed: t('home.inBed'),
    resting: t('home.resting'),
    waking: t('home.waking'),
    away: awayUntil && t('home.away', { date: format.dateWithWeekday(awayUntil) }),
  }[focus];
  if (!text) return null;
  return (
    <AppText variant="headline" heading={2}>
      {text}
    </AppText>
  );
}
