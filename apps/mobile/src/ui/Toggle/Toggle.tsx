import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Tappable } from '../Tappable';
import { useStyles } from './Toggle.styles';

interface IToggleProps {
  /** Read by screen readers, never shown. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function Toggle({ label, value, onChange, disabled }: IToggleProps): ReactElement {
  const styles = useStyles();
  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.knob, value && styles.knobOn]} />
      </View>
    </Tappable>
  );
}
