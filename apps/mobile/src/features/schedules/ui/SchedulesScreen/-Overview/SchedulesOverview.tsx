import {
  isActive,
  MAX_SCHEDULES_PER_TYPE,
  nextOfType,
  SCHEDULE_TYPES,
  type Instant,
  type SchedulePlan,
} from '@smart-mattress/domain';
import { Fragment, type ReactElement } from 'react';

import { useTranslation } from '@/copy';
import { RunHistory } from '@/features/history/ui/RunHistory';
import { MattressTimeNote } from '@/features/common/ui/MattressTimeNote';
import { AppText } from '@/ui/AppText';
import { EmptyState } from '@/ui/EmptyState';
import { SectionHeader } from '@/ui/SectionHeader';

import type { ScheduleItem } from '../../../lib/outbox/scheduleItems';
import type { Mismatch } from '../../../lib/useMismatch';
import { useScheduleActions } from '../../../lib/useScheduleActions';
import { useScheduleWords } from '../../../lib/useScheduleWords';
import { weekAhead } from '../../../lib/weekAhead';
import { AwayCard } from '../../AwayCard';
import { MismatchNotice } from '../../MismatchNotice';
import { RefusedCard } from '../../RefusedCard';
import { ScheduleRow } from '../../ScheduleRow';
import { WeekAhead } from '../../WeekAhead';

interface ISchedulesOverviewProps {
  items: readonly ScheduleItem[];
  wanted: SchedulePlan;
  now: Instant;
  mismatch: Mismatch | null;
  isMattressOnline: boolean;
}

export function SchedulesOverview(props: ISchedulesOverviewProps): ReactElement {
  const { items, wanted, now, mismatch, isMattressOnline } = props;
  const { t } = useTranslation();
  const words = useScheduleWords();
  const actions = useScheduleActions();
  const notice = mismatch && <MismatchNotice mismatch={mismatch} />;

  /** While the mattress holds another plan, this counts down to the alarm that will really ring. */
  function headline(): string {
    const asked = nextOfType(wanted, 'alarm', now);
    const next = mismatch ? mismatch.nextHeldAlarm : asked;
    if (!next) return t(asked ? 'schedules.headline.noneHeld' : 'schedules.headline.none');
    const duration = words.countdown(next.at);
    return duration
      ? t('schedules.headline.soon', { duration })
      : t('schedules.headline.later', { when: words.when(next.at) });
  }

  function row(item: ScheduleItem): ReactElement {
    const { refusal } = item;
    return refusal ? (
      <RefusedCard
        key={item.id}
        item={item}
        refusal={refusal}
        other={wanted.schedules.find(({ id }) => id === refusal.otherId)}
        onResend={() => actions.resend(item)}
        onAddAgain={() => actions.addAgain(item)}
        onDiscard={() => actions.discard(item)}
      />
    ) : (
      <ScheduleRow
        key={item.id}
        item={item}
        isOn={isActive(item, wanted.calendar.utcOffsets, now)}
        isMattressOnline={isMattressOnline}
        onToggle={(enabled) => actions.setEnabled(item, enabled)}
        onDelete={() => actions.remove(item)}
        onResend={() => actions.resend(item)}
      />
    );
  }

  if (items.length === 0) {
    return (
      <>
        {notice}
        <EmptyState icon="clock" title={t('schedules.empty')} message={t('schedules.emptyHelp')} />
        <AwayCard plan={wanted} now={now} />
        <RunHistory />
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
      <WeekAhead days={weekAhead(wanted, now)} />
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
            {rows.map(row)}
          </Fragment>
        );
      })}
      <AwayCard plan={wanted} now={now} />
      <RunHistory />
    </>
  );
}
