import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';

import { closeEditor } from './routes';

interface LeaveGuard {
  /** The sleeper tried to leave with changes unsaved. */
  isAsking: boolean;
  stay(): void;
  leave(): void;
}

/** Catches every way back: the bar's button, Android's, and the iOS edge swipe. */
export function useLeaveGuard(hasChanges: boolean): LeaveGuard {
  const navigation = useNavigation();
  const [heldBack, setHeldBack] = useState<NavigationAction | null>(null);
  const [isLeaving, setIsLeaving] = useState(false);
  usePreventRemove(hasChanges && !isLeaving, ({ data }) => setHeldBack(data.action));
  useEffect(() => {
    if (!isLeaving) return;
    if (heldBack) navigation.dispatch(heldBack);
    else closeEditor();
  }, [isLeaving, heldBack, navigation]);
  return {
    isAsking: heldBack !== null && !isLeaving,
    stay: () => setHeldBack(null),
    leave: () => setIsLeaving(true),
  };
}
