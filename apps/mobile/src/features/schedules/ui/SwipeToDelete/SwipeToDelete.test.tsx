import { act, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { SwipeToDelete } from './SwipeToDelete';

jest.mock('@/ui/Icon', () => ({ Icon: () => null }));

const gesture = (event: string, ...args: unknown[]) =>
  act(() => getByGestureTestId('swipe-to-delete').handlers[event](...args));

test('Delete stays in view when a row is swiped again while it settles', () => {
  const onSwiping = jest.fn();
  render(
    <SwipeToDelete onDelete={jest.fn()} onSwiping={onSwiping}>
      <View />
    </SwipeToDelete>,
  );
  gesture('onStart');
  gesture('onUpdate', { translationX: -20 });
  gesture('onEnd', { translationX: -20 }, true);
  gesture('onStart');
  gesture('onUpdate', { translationX: -60 });
  expect(screen.getByText('Delete', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(onSwiping).toHaveBeenLastCalledWith(true);
});
