import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { TONES, usePalette, type Tone } from '@/theme';

import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Tappable, type ITappableProps } from '../Tappable';
import { useStyles } from './Button.styles';

const LABEL_TONES = {
  primary: 'reversed',
  outline: 'ink',
  quiet: 'accent',
  danger: 'problem',
} as const satisfies Record<string, Tone>;

interface IButtonProps extends Omit<ITappableProps, 'children'> {
  label: string;
  variant?: keyof typeof LABEL_TONES;
  icon?: IconName;
  /** Shows a spinner beside the label and ignores presses. */
  busy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  busy = false,
  disabled,
  style,
  ...tappable
}: IButtonProps): ReactElement {
  const styles = useStyles();
  const tone = LABEL_TONES[variant];
  const color = usePalette()[TONES[tone]];
  return (
    <Tappable
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, styles[variant], busy && styles.busy, style]}
      {...tappable}
    >
      {busy && <ActivityIndicator aria-hidden color={color} />}
      {!busy && icon && <Icon name={icon} tone={tone} />}
      <AppText
        variant={variant === 'outline' ? 'sentence' : 'sentenceStrong'}
        tone={tone}
        centered
        style={styles.label}
      >
        {label}
      </AppText>
    </Tappable>
  );
}
