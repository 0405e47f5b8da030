import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { spaceKeyProps } from './spaceKeyProps';
import { styles } from './Tappable.styles';

export interface ITappableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button unless given another role, thumb-high, dimmed when pressed. */
export function Tappable({ style, disabled, ...pressable }: ITappableProps): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        pressed && styles.pressed,
        disabled && styles.disabled,
        style,
      ]}
      {...(!disabled && spaceKeyProps(pressable.role))}
      {...pressable}
    />
  );
}
