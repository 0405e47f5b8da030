import {
  isActive,
  MAX_SCHEDULES_PER_TYPE,
  SCHEDULE_TYPES,
  type Instant,
  type SchedulePlan,
} from '@smart-mattress/domain';
import { Fragment, type ReactElement } from 'react';

import { useTranslation } from '@/copy';
import { RunHistory } from '@/features/history/ui/RunHistory';
import { MattressTimeNote } from '@/features/common/ui/MattressTimeNote';
import { AppText } from '@/ui/AppText';
import { Deferred } from '@/ui/Deferred';
import { EmptyState } from '@/ui/EmptyState';
import { SectionHeader } from '@/ui/SectionHeader';

import type { ScheduleItem } from '../../../lib/outbox/scheduleItems';
import { useAlarmColors } from '../../../lib/useAlarmColors';
import type { Mismatch } from '../../../lib/useMismatch';
import { useScheduleActions } from '../../../lib/useScheduleActions';
import { AwayCard } from '../../AwayCard';
import { MismatchNotice } from '../../MismatchNotice';
import { RefusedCard } from '../../RefusedCard';
import { RotaEndNotice } from '../../RotaEndNotice';
import { ScheduleCalendar } from '../../ScheduleCalendar';
import { ScheduleRow } from '../../ScheduleRow';

interface ISchedulesOverviewProps {
  headline: string;
  items: readonly ScheduleItem[];
  wanted: SchedulePlan;
  now: Instant;
  mismatch: Mismatch | null;
  isMattressOnline: boolean;
}

export function SchedulesOverview(props: ISchedulesOverviewProps): ReactElement {
  const { headline, items, wanted, now, mismatch, isMattressOnline } = props;
  const { t } = useTranslation();
  const colors = useAlarmColors(wanted.schedules);
  const actions = useScheduleActions();
  const notice = mismatch && <MismatchNotice mismatch={mismatch} />;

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
        color={colors.get(item.id)?.ink}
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
        {headline}
      </AppText>
      <MattressTimeNote />
      {notice}
      <RotaEndNotice plan={wanted} now={now} />
      <ScheduleCalendar plan={wanted} now={now} />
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
      <Deferred>
        <AwayCard plan={wanted} now={now} />
        <RunHistory />
      </Deferred>
    </>
  );
}
