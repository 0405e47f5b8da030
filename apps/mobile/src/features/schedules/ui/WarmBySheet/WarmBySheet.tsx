import {
  findRefusal,
  isAwayAt,
  MINUTE_MS,
  nextDateWithTime,
  planWarmBy,
  toInstant,
  toWallTime,
} from '@smart-mattress/domain';
import type { Instant, Occurrence, SchedulePlan, TimeOfDay } from '@smart-mattress/domain';
import { useState, type ReactElement } from 'react';

import { useTranslation } from '@/copy';
import { BottomSheet } from '@/ui/BottomSheet';
import { Button } from '@/ui/Button';
import { ChipTabs } from '@/ui/ChipTabs';
import { Notice } from '@/ui/Notice';
import { TimeField } from '@/ui/TimeField';

import { useRunActions } from '../../lib/useRunActions';
import { useScheduleWords } from '../../lib/useScheduleWords';
import { OutcomeCard } from '../OutcomeCard';

const DELAYS_MIN = [30, 60, 90];

interface IWarmBySheetProps {
  plan: SchedulePlan;
  now: Instant;
  /** Tonight's warm-up, if one is still to come or under way. */
  tonight: Occurrence | undefined;
  onClose: () => void;
}

/** Has the bed warm at another time, tonight only. */
export function WarmBySheet({ plan, now, tonight, onClose }: IWarmBySheetProps): ReactElement {
  const { t } = useTranslation();
  const words = useScheduleWords();
  const actions = useRunActions(onClose);
  const { endAway } = useRunActions();
  /** Minutes from now, or a time. */
  const [choice, setChoice] = useState<number | TimeOfDay>(60);
  const { utcOffsets, away } = plan.calendar;
  const to =
    typeof choice === 'number'
      ? toWallTime(utcOffsets, now + choice * MINUTE_MS)
      : { date: nextDateWithTime(choice, utcOffsets, now), time: choice };
  const at = toInstant(utcOffsets, to.date, to.time);
  const { draft, moved } = planWarmBy(plan, to, now);
  const refusal = findRefusal(draft, plan.schedules, utcOffsets, now);
  const isAway = isAwayAt(away, to);
  const outcome = words.setFor('heater', at);
  const replaces = moved !== null && moved.at > now && moved.at !== at && !moved.skip;

  return (
    <BottomSheet title={t('schedules.editor.time.heater')} onClose={onClose}>
      <ChipTabs
        kind="choice"
        label={t('schedules.editor.time.heater')}
        options={DELAYS_MIN.map((minutes) => ({
          value: minutes,
          label: t('schedules.warmBy.inMinutes', { minutes }),
        }))}
        value={choice}
        onChange={setChoice}
      />
      <TimeField label={t('schedules.editor.time.heater')} value={to.time} onChange={setChoice} />
      {refusal && <Notice tone="problem" message={words.refusal(refusal)} />}
      {isAway && (
        <Notice
          tone="caution"
          message={t('schedules.editor.paused')}
          action={{ label: t('schedules.restore.away'), onPress: endAway }}
        />
      )}
      {!refusal && !isAway && (
        <OutcomeCard
          title={outcome}
          notes={[
            replaces
              ? t('schedules.warmBy.replaces', { time: moved.time })
              : t('schedules.warmBy.once'),
          ]}
        />
      )}
      <Button
        label={t('schedules.warmBy.confirm', { time: to.time })}
        disabled={refusal !== null || isAway}
        onPress={() => actions.save([draft], outcome)}
      />
      {tonight && (
        <Button
          label={t('schedules.warmBy.skip', { time: tonight.time })}
          variant="outline"
          onPress={() => actions.skip(tonight)}
        />
      )}
    </BottomSheet>
  );
}
