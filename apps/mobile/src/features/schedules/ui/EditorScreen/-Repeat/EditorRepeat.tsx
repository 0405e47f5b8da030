import { shiftDate, toWallTime } from '@smart-mattress/domain';
import type { IdentifiedSchedule, Instant, SchedulePlan } from '@smart-mattress/domain';
import type { ReactElement } from 'react';

import { useTranslation } from '@/copy';
import { ChipTabs } from '@/ui/ChipTabs';
import { DateField } from '@/ui/DateField';

import { EditorDates } from '../-Dates';
import { EditorDays } from '../-Days';
import type { EditorValues } from '../../../lib/editorValues';

const REPEATS = ['weekly', 'dates', 'once'] as const;
const DAYS_AHEAD = 365;

interface IEditorRepeatProps {
  repeat: EditorValues['repeat'];
  draft: IdentifiedSchedule;
  wanted: SchedulePlan;
  now: Instant;
  onChange: (changes: Partial<EditorValues>) => void;
}

/** The choice of weekly, dates or once, and under it the days that go with that choice. */
export function EditorRepeat({
  repeat,
  draft,
  wanted,
  now,
  onChange,
}: IEditorRepeatProps): ReactElement {
  const { t } = useTranslation();
  const { calendar } = wanted;
  const today = toWallTime(calendar.utcOffsets, now).date;
  const schedules = wanted.schedules.filter(
    ({ id, type }) => id !== draft.id && type === draft.type,
  );
  return (
    <>
      <ChipTabs
        kind="choice"
        label={t('schedules.editor.repeat.title')}
        options={REPEATS.map((value) => ({ value, label: t(`schedules.editor.repeat.${value}`) }))}
        value={repeat}
        onChange={(value) => onChange({ repeat: value })}
      />
      {repeat === 'weekly' && (
        <EditorDays days={draft.days} onChange={(days) => onChange({ days })} />
      )}
      {repeat === 'dates' && (
        <EditorDates
          dates={draft.dates}
          time={draft.time}
          others={{ schedules, calendar }}
          now={now}
          onChange={(dates) => onChange({ dates })}
        />
      )}
      {repeat === 'once' && (
        <DateField
          label={t('schedules.editor.date')}
          value={draft.onceOn!}
          min={today}
          max={shiftDate(today, DAYS_AHEAD)}
          onChange={(onceOn) => onChange({ onceOn })}
        />
      )}
    </>
  );
}
