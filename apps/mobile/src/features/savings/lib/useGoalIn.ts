import { goalIn, savingsMonthOf, type LocalDate, type SavingsMonth } from '@smart-mattress/domain';

import { useAccount } from '@/hooks/useAccount';
import { useSavingsTerms } from '@/hooks/useSavingsTerms';

/** This month's goal is the account's, which includes an unsent change. */
export function useGoalIn(month: SavingsMonth, today: LocalDate): number | null {
  const current = useAccount().data?.monthlyGoal ?? null;
  const past = useSavingsTerms().data?.goals ?? [];
  return month >= savingsMonthOf(today) ? current : goalIn(month, past);
}
