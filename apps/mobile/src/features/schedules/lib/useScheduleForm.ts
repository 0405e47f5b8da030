import {
  BLANK_SCHEDULE,
  fieldsOf,
  findRefusal,
  isActive,
  isSameFields,
  nearestFreeTime,
  rearmed,
  withDatesFixed,
} from '@smart-mattress/domain';
import type {
  IdentifiedSchedule,
  Instant,
  ScheduleFields,
  SchedulePlan,
  ScheduleRefusal,
  ScheduleType,
} from '@smart-mattress/domain';
import { useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';

import { EVERY_DAY, WEEKDAYS } from './daySets';
import type { ScheduleItem } from './outbox/scheduleItems';

const NEW_ID = 'new';
const SUGGESTION_STEP_MIN = 30;
const DEFAULTS = {
  alarm: { time: '07:00', days: WEEKDAYS },
  heater: { time: '22:30', days: EVERY_DAY },
};

interface ScheduleForm extends Pick<UseFormReturn<ScheduleFields>, 'handleSubmit'> {
  /** The form's values as they would be saved now. */
  draft: IdentifiedSchedule;
  refusal: ScheduleRefusal | null;
  isChanged: boolean;
  set(changes: Partial<ScheduleFields>): void;
}

function suggestSchedule(type: ScheduleType, wanted: SchedulePlan, now: Instant): ScheduleFields {
  const preset = { ...BLANK_SCHEDULE, ...DEFAULTS[type], type, id: NEW_ID };
  const { utcOffsets } = wanted.calendar;
  const free = nearestFreeTime(preset, wanted.schedules, utcOffsets, now, SUGGESTION_STEP_MIN);
  return fieldsOf({ ...preset, time: free ?? preset.time });
}

export function useScheduleForm(
  opened: ScheduleItem | null,
  wanted: SchedulePlan,
  now: Instant,
): ScheduleForm {
  const { utcOffsets } = wanted.calendar;
  const [initial] = useState(() =>
    opened
      ? fieldsOf({ ...opened, enabled: isActive(opened, utcOffsets, now) })
      : suggestSchedule('alarm', wanted, now),
  );
  const form = useForm<ScheduleFields>({ defaultValues: initial });
  const values = useWatch({ control: form.control }) as ScheduleFields;
  const { touchedFields } = form.formState;
  const draft = { ...withDatesFixed(rearmed(values), utcOffsets, now), id: opened?.id ?? NEW_ID };

  function assign(changes: Partial<ScheduleFields>, shouldTouch: boolean): void {
    for (const name of Object.keys(changes) as (keyof ScheduleFields)[]) {
      if (shouldTouch || !touchedFields[name]) form.setValue(name, changes[name]!, { shouldTouch });
    }
  }

  return {
    draft,
    refusal: findRefusal(draft, wanted.schedules, utcOffsets, now),
    isChanged: !isSameFields(values, initial),
    handleSubmit: form.handleSubmit,
    set(changes) {
      assign(changes, true);
      // Picking a time or days turns the schedule on, unless the sleeper has set the switch.
      if (changes.time || changes.days) assign({ enabled: true }, false);
      if (changes.type && !opened) {
        const { time, days } = suggestSchedule(changes.type, wanted, now);
        assign({ time, days }, false);
      }
    },
  };
}
