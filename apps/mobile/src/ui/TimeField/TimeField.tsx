import type { ReactElement } from 'react';

import { useTranslation } from '@/copy';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { openAndroidPicker } from '../openAndroidPicker';
import { Tappable } from '../Tappable';
import { useStyles } from './TimeField.styles';
import type { ITimeFieldProps } from './TimeField.typings';
import { timePickerProps } from './timePickerProps';

/** Android: the time in large figures, which opens the system's clock dialog. */
export function TimeField(props: ITimeFieldProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { label, value } = props;
  return (
    <Tappable
      aria-label={t('common.labelled', { label, value })}
      onPress={() => openAndroidPicker({ ...timePickerProps(props), is24Hour: true })}
      style={[styles.row, styles.box]}
    >
      <AppText variant="display">{value}</AppText>
      <Icon name="chevron-down" size={24} tone="soft" />
    </Tappable>
  );
}
