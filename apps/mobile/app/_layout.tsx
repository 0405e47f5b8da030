import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { LanguageProvider } from '@/copy';
import { GuardedStack } from '@/features/shell/ui/GuardedStack';
import { Startup } from '@/providers/Startup';
import { PaletteProvider } from '@/theme';

export { CrashScreen as ErrorBoundary } from '@/features/shell/ui/CrashScreen';

export default function AppLayout(): ReactElement {
  return (
    <GestureHandlerRootView>
      <PaletteProvider>
        <LanguageProvider>
          <Startup>
            <GuardedStack />
          </Startup>
        </LanguageProvider>
      </PaletteProvider>
    </GestureHandlerRootView>
  );
}
