import { router } from 'expo-router';

/** A screen that was opened by a link has nothing to go back to, and gives way to Home. */
export function closeScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
