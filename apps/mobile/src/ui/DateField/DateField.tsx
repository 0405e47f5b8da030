import type { ReactElement } from 'react';

import { openAndroidPicker } from '../openAndroidPicker';
import { DateFace } from './-DateFace';
import type { IDateFieldProps } from './DateField.typings';
import { datePickerProps } from './datePickerProps';

/** Android: opens the system's calendar dialog. */
export function DateField(props: IDateFieldProps): ReactElement {
  return <DateFace field={props} onPress={() => openAndroidPicker(datePickerProps(props))} />;
}
