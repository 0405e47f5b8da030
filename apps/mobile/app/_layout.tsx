import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { GuardedStack } from '@/features/shell/ui/GuardedStack';
import { Startup } from '@/providers/Startup';

export { CrashScreen as ErrorBoundary } from '@/features/shell/ui/CrashScreen';

export default function AppLayout(): ReactElement {
  return (
    <GestureHandlerRootView>
      <Startup>
        <GuardedStack />
      </Startup>
    </GestureHandlerRootView>
  );
}
