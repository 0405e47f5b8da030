import { useState, type ReactElement } from 'react';
import { Animated, Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useTranslation } from '@/copy';
import { FADE_MS } from '@/theme';
import { AppText } from '@/ui/AppText';
import { Icon } from '@/ui/Icon';
import { Tappable } from '@/ui/Tappable';

import { BUTTON_WIDTH, useStyles } from './SwipeToDelete.styles';

/** A finger that travels this far deletes the row. A shorter swipe only reveals Delete. */
const DELETE_DISTANCE = 170;
const DRAG_START = 10;

interface ISwipeToDeleteProps {
  onDelete: () => void;
  /** A mouse drag ends in a click, which the row must not take for a press. */
  onSwiping: (isSwiping: boolean) => void;
  children: ReactElement;
}

/** Gesture Handler's own row cannot tell a long swipe from a flick, or from a cancelled touch. */
export function SwipeToDelete({
  onDelete,
  onSwiping,
  children,
}: ISwipeToDeleteProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const [translateX] = useState(() => new Animated.Value(0));
  const [isOpen, setIsOpen] = useState(false);
  const [isMoving, setIsMoving] = useState(false);
  const restingX = isOpen ? -BUTTON_WIDTH : 0;

  function markMoving(moving: boolean): void {
    setIsMoving(moving);
    onSwiping(moving);
  }

  function settle(open: boolean): void {
    setIsOpen(open);
    setIsMoving(true);
    Animated.timing(translateX, {
      toValue: open ? -BUTTON_WIDTH : 0,
      duration: FADE_MS,
      useNativeDriver: false,
    }).start(({ finished }) => finished && markMoving(false));
  }

  const swipe = Gesture.Pan()
    .withTestId('swipe-to-delete')
    .runOnJS(true)
    .activeOffsetX(isOpen ? [-DRAG_START, DRAG_START] : -DRAG_START)
    .onStart(() => markMoving(true))
    .onUpdate(({ translationX }) => translateX.setValue(Math.min(0, restingX + translationX)))
    .onEnd(({ translationX }, wasReleased) => {
      if (wasReleased && translationX <= -DELETE_DISTANCE) onDelete();
      settle(wasReleased ? restingX + translationX < -BUTTON_WIDTH / 3 : isOpen);
    });

  return (
    <View style={styles.ground}>
      {(isOpen || isMoving) && (
        <Tappable aria-hidden={!isOpen} disabled={!isOpen} onPress={onDelete} style={styles.button}>
          <Icon name="trash-2" tone="problem" />
          <AppText variant="noteStrong" tone="problem">
            {t('common.delete')}
          </AppText>
        </Tappable>
      )}
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={{ transform: [{ translateX }] }}>
          {children}
          {isOpen && (
            <Pressable
              aria-hidden
              tabIndex={-1}
              onPress={() => settle(false)}
              style={StyleSheet.absoluteFill}
            />
          )}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}
