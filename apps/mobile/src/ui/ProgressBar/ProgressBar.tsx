import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useStyles } from './ProgressBar.styles';

/** `value` is the filled share, 0 to 1. Hidden from screen readers: the text beside it gives the figure. */
export function ProgressBar({ value }: { value: number }): ReactElement {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, Math.max(0, value || 0)) * 100);
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}
