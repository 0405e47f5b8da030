import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/copy';
import { AppText } from '@/ui/AppText';
import { Icon } from '@/ui/Icon';
import { Swipeable, type SwipeableMethods } from '@/ui/Swipeable';

import { DELETE_DISTANCE, useStyles } from './SwipeToDelete.styles';

interface ISwipeToDeleteProps {
  /** Resolves to false when the row stays. */
  onDelete: () => Promise<boolean>;
  /** A mouse drag ends in a click, which the row must not take for a press. */
  onSwiping: (isSwiping: boolean) => void;
  children: ReactElement;
}

export function SwipeToDelete({
  onDelete,
  onSwiping,
  children,
}: ISwipeToDeleteProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const row = useRef<SwipeableMethods>(null);

  async function deleteOrClose(): Promise<void> {
    if (!(await onDelete())) row.current?.close();
  }

  return (
    <Swipeable
      ref={row}
      rightThreshold={DELETE_DISTANCE}
      containerStyle={styles.ground}
      onSwipeableOpenStartDrag={() => onSwiping(true)}
      onSwipeableClose={() => onSwiping(false)}
      onSwipeableWillOpen={() => void deleteOrClose()}
      renderRightActions={() => (
        <View aria-hidden style={styles.action}>
          <Icon name="trash-2" tone="problem" />
          <AppText variant="noteStrong" tone="problem">
            {t('common.delete')}
          </AppText>
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}
