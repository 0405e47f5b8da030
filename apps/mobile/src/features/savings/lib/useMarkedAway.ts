import { markAway, type AwayRange } from '@smart-mattress/domain';

import { useEdits } from '@/hooks/useOutbox';
import { useSavingsTerms } from '@/hooks/useSavingsTerms';
import { isUnsent } from '@/storage/outbox';

import { awayMarks, NO_TERMS } from './savingsEdits';

/** The nights marked "I was away", with this phone's unsent marks laid over them. */
export function useMarkedAway(): AwayRange[] {
  const { markedAway } = useSavingsTerms().data ?? NO_TERMS;
  return useEdits(awayMarks).filter(isUnsent).reduce(markAway, markedAway);
}
