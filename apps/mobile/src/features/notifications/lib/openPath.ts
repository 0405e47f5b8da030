import { router, type Href } from 'expo-router';

import { showRingingScreen } from '@/features/control/lib/ringingScreenStore';
import { closeSheets } from '@/ui/BottomSheet';

import { ALARM_PATH } from './scheduleAlarms';

/** `navigate` would put a second drawer over an open editor. Going back to the first lets it ask. */
function goToDrawerScreen(href: Href): void {
  if (router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}

/** Shows what a tapped notification is about. Stop waits for no question, and covers what stays. */
export function openPath(path: string): void {
  if (path !== ALARM_PATH) return closeSheets(() => goToDrawerScreen(path as Href));
  showRingingScreen();
  closeSheets();
}
