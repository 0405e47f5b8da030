import type { FilledWish, Wish } from '@smart-mattress/domain';

import { useEdits } from '@/hooks/useOutbox';
import { useSavingsTerms } from '@/hooks/useSavingsTerms';
import { isUnsent } from '@/storage/outbox';

import { NO_TERMS, replaceWish, wishEdits } from './savingsEdits';

/** The server's figures, where it has given them, may be ahead of the phone's nights or behind. */
type KnownWish = Wish & Partial<FilledWish>;

/** Oldest first, with this phone's unsent edits laid over them. Fill one before showing it. */
export function useWishes(): KnownWish[] {
  const { wishes } = useSavingsTerms().data ?? NO_TERMS;
  return useEdits(wishEdits)
    .filter(isUnsent)
    .reduce<KnownWish[]>((all, { id, wish }) => replaceWish(all, id, wish), wishes);
}
