import type { ReactElement } from 'react';

import { AppText } from '../AppText';
import { Tappable, type ITappableProps } from '../Tappable';
import { useStyles } from './Chip.styles';

interface IChipProps extends Omit<ITappableProps, 'children' | 'role'> {
  label: string;
  selected?: boolean;
  /** A checkbox when `selected` is given, and otherwise a button. */
  role?: 'button' | 'checkbox' | 'radio' | 'tab';
  /** No padding or least width, so that seven fit in a row. */
  compact?: boolean;
}

export function Chip({
  label,
  selected,
  role = selected === undefined ? 'button' : 'checkbox',
  compact,
  style,
  ...tappable
}: IChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Tappable
      role={role}
      aria-selected={role === 'tab' ? selected : undefined}
      aria-checked={role === 'checkbox' || role === 'radio' ? selected : undefined}
      style={[styles.chip, selected && styles.selected, compact && styles.compact, style]}
      {...tappable}
    >
      <AppText
        variant={selected ? 'bodyStrong' : 'body'}
        tone={selected ? 'accent' : 'ink'}
        maxFontSizeMultiplier={compact ? 1.5 : undefined}
        centered
      >
        {label}
      </AppText>
    </Tappable>
  );
}
