import { findRotaEnd, type Instant, type SchedulePlan } from '@smart-mattress/domain';
import type { ReactElement } from 'react';

import { useFormat, useTranslation } from '@/copy';
import { Notice } from '@/ui/Notice';

import { openEditor } from '../../lib/routes';

/** Says that the dated alarms are about to run out, or just have. */
export function RotaEndNotice({
  plan,
  now,
}: {
  plan: SchedulePlan;
  now: Instant;
}): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const end = findRotaEnd(plan, now);
  if (!end) return null;
  const date = format.dateWithWeekday(end.date);
  return (
    <Notice
      tone="caution"
      icon="calendar"
      message={t(`schedules.rota.${end.isOver ? 'ended' : 'ends'}`, { date })}
      action={{ label: t('schedules.rota.addDates'), onPress: () => openEditor(end.scheduleId) }}
    />
  );
}
