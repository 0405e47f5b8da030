import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';

import { closeScreen } from '@/features/common/lib/closeScreen';

interface LeaveGuard {
  /** The sleeper tried to leave with changes unsaved. */
  isAsking: boolean;
  stay(): void;
  leave(): void;
}

/** Catches every way back: the bar's button, Android's, and the iOS edge swipe. */
export function useLeaveGuard(hasChanges: boolean): LeaveGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isLeaving = useRef(false);

  usePreventRemove(hasChanges, ({ data: { action } }) =>
    isLeaving.current ? navigation.dispatch(action) : setBlockedAction(action),
  );

  return {
    isAsking: blockedAction !== null,
    stay: () => setBlockedAction(null),
    leave() {
      // The sleeper may have gone back while the edit was being stored.
      if (!navigation.isFocused()) return;
      isLeaving.current = true;
      setBlockedAction(null);
      if (blockedAction) navigation.dispatch(blockedAction);
      // `router.back()` would wait for another render first.
      else if (navigation.canGoBack()) navigation.goBack();
      else closeScreen();
    },
  };
}
