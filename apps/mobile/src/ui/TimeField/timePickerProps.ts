import type { AndroidNativeProps } from '@react-native-community/datetimepicker';

import { fromPicker, PICKER_ZONE, toPicker } from '../pickerClock';
import type { ITimeFieldProps } from './TimeField.typings';

const ANY_DATE = '2001-01-15';

export function timePickerProps({
  value,
  onChange,
}: ITimeFieldProps): Pick<AndroidNativeProps, 'mode' | 'timeZoneName' | 'value' | 'onValueChange'> {
  return {
    mode: 'time',
    timeZoneName: PICKER_ZONE,
    value: toPicker(ANY_DATE, value),
    onValueChange: (_event, picked) => onChange(fromPicker(picked).time),
  };
}
