import {
  listExceptions,
  MAX_LABEL_LENGTH,
  nextOccurrence,
  repeatOf,
  SCHEDULE_TYPES,
} from '@smart-mattress/domain';
import type { IdentifiedSchedule, Instant, LocalDate, SchedulePlan } from '@smart-mattress/domain';
import { useRef, useState, type ReactElement } from 'react';

import { useTranslation } from '@/copy';
import { MattressTimeNote } from '@/features/common/ui/MattressTimeNote';
import { AppText } from '@/ui/AppText';
import { BottomSheet } from '@/ui/BottomSheet';
import { Button } from '@/ui/Button';
import { ChipTabs } from '@/ui/ChipTabs';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { EmptyState } from '@/ui/EmptyState';
import { Notice } from '@/ui/Notice';
import { Page } from '@/ui/Page';
import { TimeField } from '@/ui/TimeField';
import { showToast } from '@/ui/Toast';

import { EditorExceptions } from '../-Exceptions';
import { EditorOptions } from '../-Options';
import { EditorOutcome } from '../-Outcome';
import { EditorRepeat } from '../-Repeat';
import type { ScheduleItem } from '../../../lib/outbox/scheduleItems';
import { useLeaveGuard } from '../../../lib/useLeaveGuard';
import { useScheduleActions } from '../../../lib/useScheduleActions';
import { useScheduleForm } from '../../../lib/useScheduleForm';
import { useScheduleWords } from '../../../lib/useScheduleWords';
import { MoveRunForm } from '../../MoveRunForm';

interface IEditorFormProps {
  /** Undefined for a new schedule. */
  id: string | undefined;
  /** Makes a new schedule a one-off on this date. */
  date: LocalDate | null;
  items: readonly ScheduleItem[];
  plan: SchedulePlan;
  now: Instant;
}

export function EditorForm({ id, date, items, plan, now }: IEditorFormProps): ReactElement {
  const { t } = useTranslation();
  const words = useScheduleWords();
  const actions = useScheduleActions();
  // Kept as it was opened, so that a change from another phone meanwhile shows as a conflict.
  const [opened] = useState(() => items.find((item) => item.id === id) ?? null);
  // Once saved, a new schedule is in the plan, and the closing form would show it clashing with itself.
  const [planAtSave, setPlanAtSave] = useState<SchedulePlan | null>(null);
  const wanted = planAtSave ?? plan;
  const form = useScheduleForm(opened, date, wanted, now);
  const { draft, repeat, problem, refusal, set } = form;
  const guard = useLeaveGuard(form.isChanged);
  const [isMovingOnce, setIsMovingOnce] = useState(false);
  const isPressed = useRef(false);
  const problemText =
    problem && t(`schedules.editor.problem.${problem}`, { limit: MAX_LABEL_LENGTH });
  const exceptions = listExceptions(draft, wanted.calendar, now);
  const changesEveryTime =
    opened !== null &&
    opened.time !== draft.time &&
    repeat !== 'once' &&
    repeat === repeatOf(opened);
  const nextRun = changesEveryTime ? nextOccurrence([opened], wanted.calendar, now) : null;

  /** A second tap can come before the next render, and must not add a second schedule. */
  async function finish(edit: () => Promise<boolean>): Promise<void> {
    if (isPressed.current) return;
    isPressed.current = true;
    setPlanAtSave(plan);
    if (await edit()) return guard.leave();
    isPressed.current = false;
    setPlanAtSave(null);
  }

  function save(schedule: IdentifiedSchedule): Promise<void> {
    const target = opened ?? items.find((item) => item.id === schedule.id) ?? null;
    return finish(() => actions.save(target, schedule));
  }

  function submit(): void {
    if (isPressed.current) return;
    const reason = problemText ?? (refusal && words.refusal(refusal));
    if (reason) showToast({ message: t('schedules.notSaved', { reason }) });
    else void save(draft);
  }

  if (id && !opened) {
    return (
      <Page centered>
        <EmptyState icon="clock" title={t('schedules.editor.gone')} />
      </Page>
    );
  }

  const timeLabel = t(`schedules.editor.time.${draft.type}`);
  const typeChoice = (
    <ChipTabs
      kind="choice"
      label={t('schedules.editor.type')}
      options={SCHEDULE_TYPES.map((value) => ({ value, label: t(`schedules.type.${value}`) }))}
      value={draft.type}
      onChange={(type) => set({ type })}
    />
  );

  return (
    <Page footer={<Button label={t('common.save')} onPress={submit} />}>
      {!opened && typeChoice}
      <AppText variant="noteStrong" tone="soft" centered aria-hidden>
        {timeLabel}
      </AppText>
      <TimeField label={timeLabel} value={draft.time} onChange={(time) => set({ time })} />
      <MattressTimeNote />
      {nextRun && (
        <Notice
          icon="repeat"
          message={t('schedules.editor.everyTime', { days: words.days(draft) })}
          action={
            form.isOnlyTimeChanged
              ? {
                  label: t('schedules.editor.onlyOnce', { day: words.day(nextRun.at) }),
                  onPress: () => setIsMovingOnce(true),
                }
              : undefined
          }
        />
      )}
      <EditorRepeat repeat={repeat} draft={draft} wanted={wanted} now={now} onChange={set} />
      {problemText ? (
        <Notice message={problemText} />
      ) : (
        <EditorOutcome
          draft={draft}
          refusal={refusal}
          wanted={wanted}
          now={now}
          onPickTime={(time) => set({ time })}
          onMerge={save}
        />
      )}
      {exceptions.length > 0 && <EditorExceptions draft={draft} runs={exceptions} onChange={set} />}
      <EditorOptions
        draft={draft}
        nameError={problem === 'longName' ? problemText! : undefined}
        onChange={set}
        typeChoice={opened && typeChoice}
      />
      {opened && (
        <Button
          label={t('common.delete')}
          variant="danger"
          icon="trash-2"
          onPress={() => finish(() => actions.remove(opened))}
        />
      )}
      {isMovingOnce && nextRun && (
        <BottomSheet title={t('schedules.once.title')} onClose={() => setIsMovingOnce(false)}>
          <MoveRunForm
            runKey={nextRun}
            plan={wanted}
            now={now}
            initialTime={draft.time}
            onDone={() => {
              setIsMovingOnce(false);
              guard.leave();
            }}
          />
        </BottomSheet>
      )}
      {guard.isAsking && (
        <ConfirmSheet
          title={t('schedules.editor.leaveTitle')}
          message={t('schedules.editor.leaveMessage')}
          confirmLabel={t('schedules.refusal.discard')}
          cancelLabel={t('schedules.editor.stay')}
          onConfirm={guard.leave}
          onCancel={guard.stay}
        />
      )}
    </Page>
  );
}
