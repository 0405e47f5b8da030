import type { ReactElement, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import type { Tone } from '@/theme';

import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Tappable } from '../Tappable';
import { styles } from './ListRow.styles';

interface IListRowProps extends Pick<ViewProps, 'aria-label' | 'style' | 'testID'> {
  title: string;
  /** A quieter line under the title. */
  detail?: string;
  icon?: IconName;
  /** Shown at the end of the row; bold unless its tone is soft. */
  value?: string;
  valueTone?: Tone;
  /** A control at the end of the row, for a row with no `onPress`. */
  trailing?: ReactNode;
  /** Makes the row a button, with a chevron. */
  onPress?: () => void;
  disabled?: boolean;
}

export function ListRow({
  title,
  detail,
  icon,
  value,
  valueTone = 'soft',
  trailing,
  onPress,
  disabled,
  style,
  ...view
}: IListRowProps): ReactElement {
  const content = (
    <>
      {icon && <Icon name={icon} tone="soft" />}
      <View style={styles.words}>
        <View style={styles.names}>
          <AppText>{title}</AppText>
          {detail !== undefined && (
            <AppText variant="note" tone="soft">
              {detail}
            </AppText>
          )}
        </View>
        {value !== undefined && (
          <AppText
            variant={valueTone === 'soft' ? 'sentence' : 'sentenceStrong'}
            tone={valueTone}
            style={styles.value}
          >
            {value}
          </AppText>
        )}
      </View>
      {trailing}
    </>
  );

  if (!onPress) {
    return (
      <View accessible={!trailing} style={[styles.row, style]} {...view}>
        {content}
      </View>
    );
  }
  return (
    <Tappable onPress={onPress} disabled={disabled} style={[styles.row, style]} {...view}>
      {content}
      <Icon name="chevron-right" size={18} tone="soft" />
    </Tappable>
  );
}
