import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, type IAction } from '@/ui/Button';
import type { IconName } from '@/ui/Icon';

import { styles } from './ButtonRow.styles';

interface IButtonRowProps {
  /** An entry that is false or null is left out. */
  actions: readonly (IAction | false | null | undefined)[];
  icon?: IconName;
  disabled?: boolean;
}

/** Outlined buttons that share the width, and wrap. */
export function ButtonRow({ actions, ...button }: IButtonRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {actions.map(
        (action, index) =>
          action && (
            <Button key={index} variant="outline" style={styles.button} {...button} {...action} />
          ),
      )}
    </View>
  );
}
