import { useHistory } from '@/hooks/useHistory';
import { useMattress, useSavedMattress } from '@/hooks/useMattress';
import { useNow } from '@/hooks/useNow';
import { useEdits } from '@/hooks/useOutbox';

import { scheduleEdits } from './outbox/scheduleEdits';
import { plansOf, type Plans } from './plansOf';
import { useScheduleList } from './useScheduleList';

/** Null until the list has been read once. */
export function usePlans(): Plans | null {
  const mattress = useMattress();
  const savedMattress = useSavedMattress();
  const list = useScheduleList().data;
  const edits = useEdits(scheduleEdits);
  const history = useHistory().data;
  const now = useNow();
  return list ? plansOf({ list, edits, mattress, savedMattress, history, now }) : null;
}
