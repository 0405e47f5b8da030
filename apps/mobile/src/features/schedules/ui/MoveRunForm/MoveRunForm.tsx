import {
  canLandOn,
  findRefusalInTurn,
  isAwayAt,
  landingForTime,
  MINUTE_MS,
  moveRun,
  nextOccurrence,
  occurrenceOn,
  planWarmUpMove,
  repeatOf,
  toInstant,
  toWallTime,
  withSkip,
} from '@smart-mattress/domain';
import type {
  Instant,
  Occurrence,
  SchedulePlan,
  TimeOfDay,
  WallTime,
} from '@smart-mattress/domain';
import { useState, type ReactElement } from 'react';

import { useFormat, useTranslation } from '@/copy';
import { AppText } from '@/ui/AppText';
import { Button, type IAction } from '@/ui/Button';
import { ListRow } from '@/ui/ListRow';
import { Notice } from '@/ui/Notice';
import { TimeField } from '@/ui/TimeField';
import { Toggle } from '@/ui/Toggle';

import { useRunActions } from '../../lib/useRunActions';
import { useScheduleWords } from '../../lib/useScheduleWords';
import { ButtonRow } from '../ButtonRow';
import { OutcomeCard } from '../OutcomeCard';
import { MoveRunSteps } from './-Steps';

interface IMoveRunFormProps {
  /** The run is looked up afresh, since another phone may change it while the form is open. */
  runKey: Pick<Occurrence, 'scheduleId' | 'date'>;
  plan: SchedulePlan;
  now: Instant;
  /** The time to start from, in place of the run's own. */
  initialTime?: TimeOfDay;
  /** Called as an edit is made. */
  onDone: () => void;
  extraAction?: IAction;
}

/** Moves or skips one run, and leaves its schedule's others as they are. */
export function MoveRunForm(props: IMoveRunFormProps): ReactElement {
  const { runKey, plan, now, initialTime, onDone, extraAction } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const words = useScheduleWords();
  const actions = useRunActions(onDone);
  const [picked, setPicked] = useState<WallTime | null>(null);
  const [wantsWarmUpMoved, setWantsWarmUpMoved] = useState(false);
  const { schedules, calendar } = plan;
  const { utcOffsets } = calendar;
  const schedule = schedules.find(({ id }) => id === runKey.scheduleId);
  const run = schedule && occurrenceOn(schedule, calendar, runKey.date);
  if (!run) return <Notice message={t('schedules.editor.gone')} />;

  const { type } = run;
  const start = initialTime ? landingForTime(run, initialTime, utcOffsets) : null;
  const to = picked ?? start ?? { date: run.landsOn, time: run.time };
  const at = toInstant(utcOffsets, to.date, to.time);
  const isChanged = at !== run.at;
  const warmUpMove = isChanged ? planWarmUpMove(plan, run, to, now) : null;
  const movesWarmUp = warmUpMove !== null && (warmUpMove.isInTheWay || wantsWarmUpMoved);
  const moved = moveRun(plan, run, to);
  const drafts = movesWarmUp ? warmUpMove.drafts : [moved];
  const exceptions = [run.date, ...schedule.moves.map(({ date }) => date)];
  const unmoved = exceptions.reduce((rest, date) => withSkip(rest, date, true), schedule);
  const nextUsual = to.time !== schedule.time && nextOccurrence([unmoved], calendar, at);

  function findProblem(): string | null {
    if (at <= now) return t('schedules.editor.problem.past');
    if (!canLandOn(runKey.date, to.date)) return t('schedules.once.tooFar');
    if (isAwayAt(calendar.away, to)) return t('schedules.editor.paused');
    const refusal = findRefusalInTurn(drafts, schedules, utcOffsets, now);
    return refusal && words.refusal(refusal);
  }
  const problem = findProblem();
  const warmUpTimes = warmUpMove && { from: warmUpMove.warmUp.time, to: warmUpMove.to.time };

  return (
    <>
      {repeatOf(schedule) !== 'once' && (
        <AppText tone="soft">
          {format.list(
            schedule.label,
            t(`schedules.once.usually.${type}`, { time: schedule.time }),
          )}
        </AppText>
      )}
      <TimeField
        label={t(`schedules.editor.time.${type}`)}
        value={to.time}
        onChange={(time) => setPicked(landingForTime(run, time, utcOffsets))}
      />
      <MoveRunSteps
        onStep={(minutes) => setPicked(toWallTime(utcOffsets, at + minutes * MINUTE_MS))}
      />
      {problem ? (
        <Notice tone="problem" message={problem} />
      ) : (
        <OutcomeCard
          title={words.setFor(type, at)}
          notes={[
            nextUsual &&
              t('schedules.once.backTo', { time: schedule.time, day: words.day(nextUsual.at) }),
            warmUpMove?.isInTheWay && t('schedules.once.warmUpInTheWay', warmUpTimes!),
          ]}
        />
      )}
      {!problem && warmUpTimes && !warmUpMove.isInTheWay && (
        <ListRow
          title={t('schedules.once.moveWarmUp', warmUpTimes)}
          trailing={
            <Toggle
              label={t('schedules.once.moveWarmUp', warmUpTimes)}
              value={wantsWarmUpMoved}
              onChange={setWantsWarmUpMoved}
            />
          }
        />
      )}
      <Button
        label={
          movesWarmUp && !problem
            ? t('schedules.once.moveBoth')
            : t(`schedules.once.confirm.${type}`, { time: to.time, day: words.day(at) })
        }
        disabled={!isChanged || problem !== null}
        onPress={() => actions.save(drafts, words.setFor(type, at))}
      />
      <ButtonRow
        actions={[
          run.isMoved && {
            label: t('schedules.once.unmove', { time: schedule.time }),
            onPress: () => setPicked({ date: run.date, time: schedule.time }),
          },
          {
            label: t('schedules.once.skip', { day: words.day(run.at) }),
            onPress: () => actions.skip(run),
          },
          extraAction,
        ]}
      />
    </>
  );
}
