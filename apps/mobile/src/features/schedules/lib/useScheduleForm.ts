import {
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
  ScheduleFields,
  ScheduleRefusal,
  ScheduleType,
} from '@smart-mattress/domain';
import { useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';

import { EVERY_DAY, WEEKDAYS } from './daySets';
import type { ScheduleItem } from './outbox/scheduleItems';
import type { Plans } from './usePlans';

const NEW_ID = 'new';
const SUGGESTION_STEP_MIN = 30;
const USUAL = {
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

function suggestion(type: ScheduleType, { wanted, mattress, now }: Plans): ScheduleFields {
  const blank = { level: 2, enabled: true, onceOn: null, skipDates: [], skipHolidays: false };
  const usual = { ...blank, ...USUAL[type], type, id: NEW_ID };
  const { utcOffsets } = mattress;
  const free = nearestFreeTime(usual, wanted.schedules, utcOffsets, now, SUGGESTION_STEP_MIN);
  return fieldsOf({ ...usual, time: free ?? usual.time });
}

export function useScheduleForm(opened: ScheduleItem | null, plans: Plans): ScheduleForm {
  const { wanted, mattress, now } = plans;
  const { utcOffsets } = mattress;
  const [initial] = useState(() =>
    opened
      ? fieldsOf({ ...opened, enabled: isActive(opened, utcOffsets, now) })
      : suggestion('alarm', plans),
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
      // Whoever picks a time or days means it to run, unless they have set the switch themselves.
      if (changes.time || changes.days) assign({ enabled: true }, false);
      if (changes.type && !opened) {
        const { time, days } = suggestion(changes.type, plans);
        assign({ time, days }, false);
      }
    },
  };
}
