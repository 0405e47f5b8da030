import { Stack } from 'expo-router';
import { use, type ReactElement } from 'react';

import { RingingLayer } from '@/features/control/ui/RingingLayer';
import { AccessContext } from '@/store/access';
import { MattressContext } from '@/store/MattressContext';

const SCREEN_OPTIONS = {
  headerShown: false,
  // From iOS 26 a swipe anywhere goes back, and would take the drags of graphs and sliders.
  fullScreenGestureEnabled: false,
} as const;

/** A route whose guard is false cannot be opened, even by a link. The first allowed route shows. */
export function GuardedStack(): ReactElement {
  const access = use(AccessContext);
  const hasMattress = use(MattressContext) !== null;
  return (
    <>
      <Stack screenOptions={SCREEN_OPTIONS}>
        <Stack.Protected guard={access === 'linked'}>
          <Stack.Screen name="(drawer)" />
          <Stack.Screen name="schedule" />
          <Stack.Screen name="night" />
          <Stack.Screen name="correct" />
        </Stack.Protected>
        <Stack.Protected guard={access === 'signedOut'}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
        <Stack.Protected guard={access === 'unknown'}>
          <Stack.Screen name="waiting" />
        </Stack.Protected>
        <Stack.Protected guard={access === 'lapsed'}>
          <Stack.Screen name="membership" />
        </Stack.Protected>
        <Stack.Protected guard={access === 'unlinked'}>
          <Stack.Screen name="link" />
        </Stack.Protected>
        <Stack.Protected guard={access === 'lapsed' || access === 'unlinked'}>
          <Stack.Screen name="past-reports" />
        </Stack.Protected>
      </Stack>
      {hasMattress && <RingingLayer />}
    </>
  );
}
