import { MAX_LEVEL, rearmed, SCHEDULE_TYPES } from '@smart-mattress/domain';
import type { Instant, ScheduleFields, SchedulePlan } from '@smart-mattress/domain';
import { useRef, useState, type ReactElement } from 'react';

import { useTranslation } from '@/copy';
import { MattressTimeNote } from '@/features/common/ui/MattressTimeNote';
import { useReachability } from '@/hooks/useReachability';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { ChipTabs } from '@/ui/ChipTabs';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { Divider } from '@/ui/Divider';
import { EmptyState } from '@/ui/EmptyState';
import { LevelSlider } from '@/ui/LevelSlider';
import { ListRow } from '@/ui/ListRow';
import { Page } from '@/ui/Page';
import { TimeField } from '@/ui/TimeField';
import { showToast } from '@/ui/Toast';
import { Toggle } from '@/ui/Toggle';

import { EditorDays } from '../-Days';
import { EditorOutcome } from '../-Outcome';
import { EditorSkips } from '../-Skips';
import type { ScheduleItem } from '../../../lib/outbox/scheduleItems';
import { useLeaveGuard } from '../../../lib/useLeaveGuard';
import { useScheduleActions } from '../../../lib/useScheduleActions';
import { useScheduleForm } from '../../../lib/useScheduleForm';
import { useScheduleWords } from '../../../lib/useScheduleWords';

interface IEditorFormProps {
  /** Undefined for a new schedule. */
  id: string | undefined;
  items: readonly ScheduleItem[];
  wanted: SchedulePlan;
  now: Instant;
  isMattressOnline: boolean;
}

export function EditorForm(props: IEditorFormProps): ReactElement {
  const { id, items, wanted, now, isMattressOnline } = props;
  const { t } = useTranslation();
  const words = useScheduleWords();
  const actions = useScheduleActions();
  // Kept as it was opened, so that a change from another phone meanwhile shows as a conflict.
  const [opened] = useState(() => items.find((item) => item.id === id) ?? null);
  const { draft, refusal, isChanged, handleSubmit, set } = useScheduleForm(opened, wanted, now);
  const guard = useLeaveGuard(isChanged);
  const [isClosing, setIsClosing] = useState(false);
  const isPressed = useRef(false);
  const canReachMattress = useReachability() === 'online' && isMattressOnline;
  const repeats = draft.days.length > 0;

  /** A second tap can come before the next render, and must not add a second schedule. */
  async function finish(edit: () => Promise<boolean>): Promise<void> {
    if (isPressed.current) return;
    isPressed.current = true;
    setIsClosing(true);
    if (await edit()) return guard.leave();
    isPressed.current = false;
    setIsClosing(false);
  }

  async function submit(values: ScheduleFields): Promise<void> {
    if (isPressed.current) return;
    if (refusal) {
      return showToast({
        message: t('schedules.editor.notSaved', { reason: words.refusal(refusal) }),
      });
    }
    await finish(async () => {
      const isStored = await actions.save(opened, rearmed(values));
      // Says when it will really run: the time wheel may have been turning, or a date skipped.
      const outcome = canReachMattress ? words.outcome(draft) : t('schedules.editor.notThereYet');
      if (isStored) showToast({ message: t('schedules.editor.saved', { outcome }) });
      return isStored;
    });
  }

  function switchRow(name: 'enabled' | 'skipHolidays'): ReactElement {
    const label = t(`schedules.editor.${name}`);
    const toggle = (
      <Toggle label={label} value={draft[name]} onChange={(on) => set({ [name]: on })} />
    );
    return <ListRow title={label} trailing={toggle} />;
  }

  if (id && !opened) {
    return (
      <Page centered>
        <EmptyState icon="clock" title={t('schedules.editor.gone')} />
      </Page>
    );
  }

  return (
    <Page footer={<Button label={t('common.save')} onPress={() => handleSubmit(submit)()} />}>
      <ChipTabs
        kind="choice"
        label={t('schedules.editor.type')}
        options={SCHEDULE_TYPES.map((value) => ({ value, label: t(`schedules.type.${value}`) }))}
        value={draft.type}
        onChange={(type) => set({ type })}
      />
      <TimeField
        label={t(`schedules.editor.time.${draft.type}`)}
        value={draft.time}
        onChange={(time) => set({ time })}
      />
      <MattressTimeNote />
      <EditorDays days={draft.days} onChange={(days) => set({ days })} />
      <EditorOutcome
        draft={draft}
        // Once saved, a new schedule is in the list and would clash with itself.
        refusal={isClosing ? null : refusal}
        wanted={wanted}
        now={now}
        onPickTime={(time) => set({ time })}
      />
      <Card>
        <LevelSlider
          label={t(`schedules.editor.level.${draft.type}`)}
          value={draft.level}
          max={MAX_LEVEL}
          describe={(level) => words.level(draft.type, level)}
          onChange={(level) => set({ level })}
        />
      </Card>
      <Card rows>
        {switchRow('enabled')}
        {repeats && <Divider />}
        {repeats && switchRow('skipHolidays')}
      </Card>
      {repeats && (
        <EditorSkips
          draft={draft}
          calendar={wanted.calendar}
          now={now}
          onChange={(skipDates) => set({ skipDates })}
        />
      )}
      {opened && (
        <Button
          label={t('common.delete')}
          variant="danger"
          icon="trash-2"
          onPress={() => finish(() => actions.remove(opened))}
        />
      )}
      <ConfirmSheet
        visible={guard.isAsking}
        title={t('schedules.editor.leaveTitle')}
        message={t('schedules.editor.leaveMessage')}
        confirmLabel={t('schedules.refusal.discard')}
        cancelLabel={t('schedules.editor.stay')}
        onConfirm={guard.leave}
        onCancel={guard.stay}
      />
    </Page>
  );
}
