import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useFormat, useTranslation } from '@/copy';

import { AppText } from '../../AppText';
import { Icon } from '../../Icon';
import { Tappable, type ITappableProps } from '../../Tappable';
import type { IDateFieldProps } from '../DateField.typings';
import { useStyles } from './DateFace.styles';

interface IDateFaceProps extends Omit<ITappableProps, 'children' | 'style'> {
  field: IDateFieldProps;
}

/** What a date field looks like while its calendar is closed. */
export function DateFace({ field, ...tappable }: IDateFaceProps): ReactElement {
  const styles = useStyles();
  const format = useFormat();
  const { t } = useTranslation();
  const { label, value, variant = 'field' } = field;
  const parts = [field.text ?? format.dateWithWeekday(value)].flat();
  const isField = variant === 'field';
  return (
    <Tappable
      aria-label={t('common.labelled', { label, value: parts.join('') })}
      style={styles.face}
      {...tappable}
    >
      {isField && (
        <AppText variant="noteStrong" tone="soft">
          {label}
        </AppText>
      )}
      <View style={[styles.row, isField && styles.box]}>
        <View style={styles.text}>
          {parts.map((part) => (
            <AppText key={part} tone={isField ? 'ink' : 'soft'} style={styles.part}>
              {part}
            </AppText>
          ))}
        </View>
        <Icon name={isField ? 'calendar' : 'chevron-down'} size={18} tone="soft" />
      </View>
    </Tappable>
  );
}
