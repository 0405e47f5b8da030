import type { AndroidNativeProps } from '@react-native-community/datetimepicker';

import { fromPicker, PICKER_ZONE, toPicker } from '../pickerClock';
import type { IDateFieldProps } from './DateField.typings';

type DatePickerProps = Pick<
  AndroidNativeProps,
  'mode' | 'timeZoneName' | 'value' | 'minimumDate' | 'maximumDate' | 'onValueChange'
>;

export function datePickerProps({ value, min, max, onChange }: IDateFieldProps): DatePickerProps {
  return {
    mode: 'date',
    timeZoneName: PICKER_ZONE,
    value: toPicker(value, '12:00'),
    minimumDate: min ? toPicker(min, '00:00') : undefined,
    maximumDate: max ? toPicker(max, '23:59') : undefined,
    onValueChange(_event, picked) {
      // Android's calendar reads the limits in the phone's zone, so it can offer one day too many.
      const { date } = fromPicker(picked);
      if (min && date < min) onChange(min);
      else if (max && date > max) onChange(max);
      else onChange(date);
    },
  };
}
