import { MAX_SCHEDULES_PER_TYPE, nextOfType, SCHEDULE_TYPES } from '@smart-mattress/domain';
import { Fragment, type ReactElement } from 'react';

import { useTranslation } from '@/copy';
import { MattressTimeNote } from '@/features/common/ui/MattressTimeNote';
import { AppText } from '@/ui/AppText';
import { EmptyState } from '@/ui/EmptyState';
import { SectionHeader } from '@/ui/SectionHeader';

import { useMismatch } from '../../../lib/useMismatch';
import type { Plans } from '../../../lib/usePlans';
import { useWording } from '../../../lib/useWording';
import { AwayCard } from '../../AwayCard';
import { MismatchNotice } from '../../MismatchNotice';
import { RefusedCard } from '../../RefusedCard';
import { RunHistory } from '../../RunHistory';
import { ScheduleRow } from '../../ScheduleRow';
import { WeekAhead } from '../../WeekAhead';

export function SchedulesOverview({ plans }: { plans: Plans }): ReactElement {
  const { t } = useTranslation();
  const words = useWording(plans);
  const mismatch = useMismatch(plans);
  const { items, wanted, now } = plans;
  const notice = mismatch && <MismatchNotice plans={plans} mismatch={mismatch} />;

  /** While the two differ, it counts down to what will really ring. */
  function headline(): string {
    const asked = nextOfType(wanted, 'alarm', now);
    const next = mismatch ? mismatch.nextHeldAlarm : asked;
    if (!next) return t(asked ? 'schedules.headline.noneHeld' : 'schedules.headline.none');
    const duration = words.countdown(next.at);
    return duration
      ? t('schedules.headline.soon', { duration })
      : t('schedules.headline.later', { when: words.when(next.at) });
  }

  if (items.length === 0) {
    return (
      <>
        {notice}
        <EmptyState icon="clock" title={t('schedules.empty')} message={t('schedules.emptyHelp')} />
        <AwayCard plans={plans} />
        <RunHistory plans={plans} />
      </>
    );
  }

  return (
    <>
      <AppText variant="headline" heading={2}>
        {headline()}
      </AppText>
      <MattressTimeNote />
      {notice}
      <WeekAhead plans={plans} />
      {SCHEDULE_TYPES.map((type) => {
        const rows = items.filter((item) => item.type === type);
        const used = wanted.schedules.filter((schedule) => schedule.type === type).length;
        return (
          <Fragment key={type}>
            <SectionHeader
              title={t(`schedules.list.${type}`)}
              note={t('schedules.list.count', { used, limit: MAX_SCHEDULES_PER_TYPE })}
            />
            {rows.length === 0 && <AppText tone="soft">{t('schedules.list.none')}</AppText>}
            {rows.map((item) =>
              item.refusal ? (
                <RefusedCard key={item.id} item={item} refusal={item.refusal} plans={plans} />
              ) : (
                <ScheduleRow key={item.id} item={item} plans={plans} />
              ),
            )}
          </Fragment>
        );
      })}
      <AwayCard plans={plans} />
      <RunHistory plans={plans} />
    </>
  );
}
