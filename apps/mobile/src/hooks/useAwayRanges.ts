import type { AwayRange } from '@smart-mattress/domain';

import { useSavingsTerms } from './useSavingsTerms';

/** Every planned range, past ones too. Empty until they are known. */
export function useAwayRanges(): readonly AwayRange[] {
  return useSavingsTerms().data?.away ?? [];
}
