import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';

import { DateFace } from './-DateFace';
import type { IDateFieldProps } from './DateField.typings';
import { datePickerProps } from './datePickerProps';

/** Android: opens the system's calendar dialog. */
export function DateField(props: IDateFieldProps): ReactElement {
  return (
    <DateFace field={props} onPress={() => DateTimePickerAndroid.open(datePickerProps(props))} />
  );
}
