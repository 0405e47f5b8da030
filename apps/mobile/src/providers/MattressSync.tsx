import { useRecentComments } from '@/features/coach/lib/useComments';
import { useHistoryRefresh } from '@/features/history/lib/useHistoryRefresh';
import { useNotifications } from '@/features/notifications/lib/useNotifications';
import { useRefreshAtNoon } from '@/features/savings/lib/useRefreshAtNoon';
import { useScheduleList } from '@/features/schedules/lib/useScheduleList';
import { useSavingsTerms } from '@/hooks/useSavingsTerms';

/** While a member has a mattress, keeps the notifications set and every screen ready to open offline. */
export function MattressSync(): null {
  useScheduleList();
  useHistoryRefresh();
  useSavingsTerms();
  useRecentComments();
  useRefreshAtNoon();
  useNotifications();
  return null;
}
