import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '../Chip';
import { styles } from './ChipTabs.styles';

interface IChipTabsProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Tabs change what is shown; a choice sets a value, as radio buttons do. */
  kind?: 'tabs' | 'choice';
  disabled?: boolean;
}

export function ChipTabs<Value extends string | number | null>({
  label,
  options,
  value,
  onChange,
  kind = 'tabs',
  disabled,
}: IChipTabsProps<Value>): ReactElement {
  const isTabs = kind === 'tabs';
  // Equal widths where the labels allow it; a label that needs more wraps the row, not itself.
  const minWidth = `${Math.floor(84 / options.length)}%` as const;
  return (
    <View role={isTabs ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.row}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role={isTabs ? 'tab' : 'radio'}
          label={option.label}
          selected={option.value === value}
          disabled={disabled}
          onPress={() => onChange(option.value)}
          style={[styles.chip, { minWidth }]}
        />
      ))}
    </View>
  );
}
