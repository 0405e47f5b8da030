import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '@/theme';
import { Button, type IAction } from '@/ui/Button';
import { Tappable } from '@/ui/Tappable';

import { styles } from './RunRow.styles';

interface IRunRowProps {
  /** What the row says. */
  children: ReactNode;
  /** Keeps room for a time in the largest type. */
  isLarge?: boolean;
  /** Makes those words a button. */
  onPress?: () => void;
  /** Buttons at the end of the row. They go beneath it when there is no room. */
  actions: readonly (IAction & { 'aria-label'?: string })[];
}

export function RunRow({ children, isLarge, onPress, actions }: IRunRowProps): ReactElement {
  const words = [styles.words, isLarge && styles.largeWords, useIsLargeText() && styles.fullWidth];
  return (
    <View style={styles.row}>
      {onPress ? (
        <Tappable onPress={onPress} style={words}>
          {children}
        </Tappable>
      ) : (
        <View accessible style={words}>
          {children}
        </View>
      )}
      <View style={styles.actions}>
        {actions.map((action) => (
          <Button key={action.label} variant="outline" {...action} />
        ))}
      </View>
    </View>
  );
}
