import { useMattress } from '@/hooks/useMattress';
import { useReachability } from '@/hooks/useReachability';

type DisabledReason = 'phoneOffline' | 'serverUnreachable' | 'mattressOffline';

/** Why no command can reach the mattress, or null when one can. */
export function useDisabledReason(): DisabledReason | null {
  const reachability = useReachability();
  const { online } = useMattress();
  if (reachability === 'phoneOffline' || reachability === 'serverUnreachable') return reachability;
  return online ? null : 'mattressOffline';
}
