import type { ReactElement } from 'react';

import { AppText } from '../AppText';
import { Tappable, type ITappableProps } from '../Tappable';
import { useStyles } from './Chip.styles';

interface IChipProps extends Omit<ITappableProps, 'children' | 'role'> {
  label: string;
  selected: boolean;
  role?: 'checkbox' | 'radio' | 'tab';
}

export function Chip({
  label,
  selected,
  role = 'checkbox',

  style,
  ...tappable
}: IChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Tappable
      role={role}
      aria-selected={role === 'tab' ? selected : undefined}
      aria-checked={role === 'tab' ? undefined : selected}
      style={[styles.chip, selected && styles.selected, style]}
      {...tappable}
    >
      <AppText
        variant={selected ? 'sentenceStrong' : 'sentence'}
        tone={selected ? 'accent' : 'ink'}

        centered
      >
        {label}
      </AppText>
    </Tappable>
  );
}
