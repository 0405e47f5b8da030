import { refresh } from '@/store/refresh';

import { useMember } from './useMember';

/** For pull to refresh. */
export function useRefreshAll(): () => Promise<void> {
  const { queries } = useMember();
  return () => refresh(queries, []);
}
