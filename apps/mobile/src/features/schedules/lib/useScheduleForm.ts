import { findDisplaced, findRefusal, isSameFields, NEW_SCHEDULE_ID } from '@smart-mattress/domain';
import type {
  IdentifiedSchedule,
  Instant,
  LocalDate,
  SchedulePlan,
  ScheduleRefusal,
} from '@smart-mattress/domain';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { findProblem, impliedChanges, suggestValues, toFields, toValues } from './editorValues';
import type { EditorProblem, EditorValues } from './editorValues';

interface ScheduleForm {
  repeat: EditorValues['repeat'];
  /** What Save would store. A new one-off has the id of the spent one whose place it takes. */
  draft: IdentifiedSchedule;
  problem: EditorProblem | null;
  refusal: ScheduleRefusal | null;
  isChanged: boolean;
  isOnlyTimeChanged: boolean;
  set(changes: Partial<EditorValues>): void;
}

/** With nothing `opened`, the form is for a new schedule: a one-off if it has a `date`. */
export function useScheduleForm(
  opened: IdentifiedSchedule | null,
  date: LocalDate | null,
  wanted: SchedulePlan,
  now: Instant,
): ScheduleForm {
  const { schedules, calendar } = wanted;
  const { utcOffsets } = calendar;
  const [initial] = useState(() =>
    opened ? toValues(opened, utcOffsets, now) : suggestValues('alarm', date, wanted, now),
  );
  const form = useForm<EditorValues>({ defaultValues: initial });
  const values = useWatch({ control: form.control }) as EditorValues;
  const fields = toFields(values, utcOffsets, now);
  const place = opened ?? findDisplaced(fields, schedules, utcOffsets, now);
  const draft = { ...fields, id: place?.id ?? NEW_SCHEDULE_ID };
  const isSameButForTime =
    values.repeat === initial.repeat && isSameFields({ ...values, time: initial.time }, initial);

  function assign(changes: Partial<EditorValues>, shouldTouch: boolean): void {
    for (const name of Object.keys(changes) as (keyof EditorValues)[]) {
      if (shouldTouch || !form.getFieldState(name).isTouched) {
        form.setValue(name, changes[name]!, { shouldTouch });
      }
    }
  }

  return {
    repeat: values.repeat,
    draft,
    problem: findProblem(values, utcOffsets, now),
    refusal: findRefusal(draft, schedules, utcOffsets, now),
    isChanged: !isSameButForTime || values.time !== initial.time,
    isOnlyTimeChanged: isSameButForTime && values.time !== initial.time,
    set(changes) {
      assign(changes, true);
      assign(impliedChanges(values, changes, utcOffsets, now), false);
      if (changes.type && !opened) {
        const { time, days } = suggestValues(changes.type, date, wanted, now);
        assign({ time, days }, false);
      }
    },
  };
}
