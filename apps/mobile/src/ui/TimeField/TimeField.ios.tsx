import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';

import { useLocale } from '@/copy';
import { usePalette } from '@/theme';

import { PICKER_LOCALES } from '../pickerClock';
import { useStyles } from './TimeField.styles';
import type { ITimeFieldProps } from './TimeField.typings';
import { timePickerProps } from './timePickerProps';

/** The wheels stand in the form itself, so setting a time takes no tap. */
export function TimeField(props: ITimeFieldProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const locale = useLocale();
  return (
    <DateTimePicker
      {...timePickerProps(props)}
      accessibilityLabel={props.label}
      display="spinner"
      locale={PICKER_LOCALES[locale]}
      textColor={palette.ink}
      style={styles.wheels}
    />
  );
}
