import { refresh } from '@/store/refresh';

import { useSignedIn } from './useSignedIn';

/** For pull to refresh. */
export function useRefreshAll(): () => Promise<void> {
  const { queries } = useSignedIn();
  return () => refresh(queries, []);
}
