import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../AppText';
import { Fade } from '../Fade';
import { Tappable } from '../Tappable';
import { useStyles } from './ToastHost.styles';
import { hideToast, useToastStore } from './toastStore';

const SHOWN_MS = 5000;
const SHOWN_WITH_ACTION_MS = 8000;
/** Clears a page's pinned footer. */
const LIFT = 88;

/** Mounted once, at the root, after the screens. */
export function ToastHost(): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, toast.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  function act(): void {
    hideToast();
    toast?.action?.onPress();
  }

  return (
    <View role="status" style={[styles.host, { bottom: insets.bottom + LIFT }]}>
      {toast && (
        <Fade kind="appear" style={styles.toast}>
          <AppText style={styles.message}>{toast.message}</AppText>
          {toast.action && (
            <Tappable onPress={act} style={styles.action}>
              <AppText variant="sentenceStrong" tone="accent">
                {toast.action.label}
              </AppText>
            </Tappable>
          )}
        </Fade>
      )}
    </View>
  );
}
