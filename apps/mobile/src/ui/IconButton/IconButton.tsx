import type { ReactElement } from 'react';

import type { Tone } from '@/theme';

import { Icon, type IconName } from '../Icon';
import { Tappable, type ITappableProps } from '../Tappable';
import { useStyles } from './IconButton.styles';

interface IIconButtonProps extends Omit<ITappableProps, 'children'> {
  icon: IconName;
  /** Read by screen readers, never shown. */
  label: string;
  tone?: Tone;
  outlined?: boolean;
}

export function IconButton({
  icon,
  label,
  tone,
  outlined,
  style,
  ...tappable
}: IIconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Tappable
      aria-label={label}
      style={[styles.button, outlined && styles.outlined, style]}
      {...tappable}
    >
      <Icon name={icon} size={22} tone={tone} />
    </Tappable>
  );
}
