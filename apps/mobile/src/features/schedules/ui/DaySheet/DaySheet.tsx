import { isRunAhead, isSpent, repeatOf } from '@smart-mattress/domain';
import type { Instant, LocalDate, Occurrence, SchedulePlan } from '@smart-mattress/domain';
import { Fragment, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useFormat, useTranslation } from '@/copy';
import { AppText } from '@/ui/AppText';
import { BottomSheet } from '@/ui/BottomSheet';
import { Button, type IAction } from '@/ui/Button';
import { Divider } from '@/ui/Divider';

import { listCalendarDays } from '../../lib/calendarDays';
import { openNewOneOff } from '../../lib/routes';
import { useRunActions } from '../../lib/useRunActions';
import { useScheduleWords } from '../../lib/useScheduleWords';
import { ButtonRow } from '../ButtonRow';
import { MoveRunForm } from '../MoveRunForm';
import { RunRow } from '../RunRow';
import { styles } from './DaySheet.styles';

interface IDaySheetProps {
  date: LocalDate;
  plan: SchedulePlan;
  now: Instant;
  onClose: () => void;
}

/** A day's runs, to move, skip, restore or add to. It closes on an edit, so that Undo is in reach. */
export function DaySheet({ date, plan, now, onClose }: IDaySheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useScheduleWords();
  const actions = useRunActions(onClose);
  const [moving, setMoving] = useState<Occurrence | null>(null);
  const day = listCalendarDays(plan, now, date, 1)[0]!;
  const runs = [...day.runs, ...day.movedAway].sort((a, b) => a.at - b.at);
  const hasPausedRun = runs.some(({ skip }) => skip === 'away');
  const note = format.list(
    day.isHoliday && t('schedules.skip.holiday'),
    day.isAway && !hasPausedRun && t('schedules.skip.away'),
    runs.length === 0 && t('schedules.day.nothing'),
  );
  const addable = plan.schedules.filter(
    (schedule) =>
      (schedule.enabled || isSpent(schedule, plan.calendar.utcOffsets, now)) &&
      repeatOf(schedule) === 'dates' &&
      !schedule.dates.includes(date) &&
      isRunAhead(schedule, date, plan.calendar.utcOffsets, now),
  );

  function actionsFor(run: Occurrence): IAction[] {
    // The away dates end for all runs at once, so that is one button beneath them.
    if (run.skip === 'away') return [];
    if (run.skip)
      return [{ label: t(`schedules.restore.${run.skip}`), onPress: () => actions.restore(run) }];
    return [
      { label: t('schedules.day.move'), onPress: () => setMoving(run) },
      { label: t('schedules.day.skip'), onPress: () => actions.skip(run) },
    ];
  }

  function row(run: Occurrence): ReactElement {
    const { time } = plan.schedules.find(({ id }) => id === run.scheduleId)!;
    const spoken = (label: string): string =>
      t('common.labelled', { label, value: words.name(run) });
    return (
      <RunRow
        actions={actionsFor(run).map((each) => ({ ...each, 'aria-label': spoken(each.label) }))}
      >
        <AppText
          variant="figure"
          tone={run.skip ? 'soft' : 'ink'}
          style={run.skip && styles.skipped}
        >
          {run.time}
        </AppText>
        <AppText variant="note" tone="soft">
          {format.list(
            run.landsOn !== date && format.dateWithWeekday(run.landsOn),
            t(`schedules.run.${run.type}`),
            run.label,
            run.isMoved && t('schedules.once.movedFrom', { time }),
            run.skip && t(`schedules.skip.${run.skip}`),
          )}
        </AppText>
      </RunRow>
    );
  }

  // One sheet holds both steps, since iOS cannot present a second while the first is closing.
  return (
    <BottomSheet title={format.dateWithWeekday(date)} onClose={onClose}>
      {moving ? (
        <MoveRunForm runKey={moving} plan={plan} now={now} onDone={onClose} />
      ) : (
        <>
          {note !== '' && <AppText tone="soft">{note}</AppText>}
          {runs.length > 0 && (
            <View>
              {runs.map((run, index) => (
                <Fragment key={run.scheduleId + run.date}>
                  {index > 0 && <Divider />}
                  {row(run)}
                </Fragment>
              ))}
            </View>
          )}
          {hasPausedRun && (
            <Button
              variant="outline"
              label={t('schedules.restore.away')}
              onPress={actions.endAway}
            />
          )}
          <ButtonRow
            icon="plus"
            actions={[
              ...addable.map((schedule) => ({
                label: format.list(
                  schedule.label ?? t(`schedules.run.${schedule.type}`),
                  schedule.time,
                ),
                onPress: () => actions.addDate(schedule, date),
              })),
              {
                label: t('schedules.add'),
                onPress() {
                  onClose();
                  openNewOneOff(date);
                },
              },
            ]}
          />
        </>
      )}
    </BottomSheet>
  );
}
