import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useStyles } from './ProgressBar.styles';

interface IProgressBarProps {
  /** The filled share, 0 to 1. */
  value: number;
  /** For screen readers. Leave it out when the text beside the bar gives the figure. */
  label?: string;
}

export function ProgressBar({ value, label }: IProgressBarProps): ReactElement {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, Math.max(0, value || 0)) * 100);
  return (
    <View
      accessible={label !== undefined}
      aria-hidden={label === undefined}
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}
