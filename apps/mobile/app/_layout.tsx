import type { ReactElement } from 'react';

import { GuardedStack } from '@/features/shell/ui/GuardedStack';
import { Startup } from '@/providers/Startup';

export { CrashScreen as ErrorBoundary } from '@/features/shell/ui/CrashScreen';

export default function AppLayout(): ReactElement {
  return (
    <Startup>
      <GuardedStack />
    </Startup>
  );
}
