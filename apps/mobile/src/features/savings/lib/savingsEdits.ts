import type { SavingsTerms } from '@smart-mattress/contract';
import { markAway, sortWishes, type AwayMark, type Wish } from '@smart-mattress/domain';

import type { QueuedEdit } from '@/storage/outbox';
import { SAVINGS_TERMS_KEY } from '@/store/queryKeys';
import { storeChange } from '@/store/refresh';
import type { EditKind } from '@/store/sendEdits';

interface WishEdit extends QueuedEdit {
  id: string;
  /** Null deletes it. */
  wish: Wish | null;
}

export const NO_TERMS: SavingsTerms = { goals: [], away: [], markedAway: [], wishes: [] };

export function replaceWish<W extends Wish>(wishes: readonly W[], id: string, wish: W | null): W[] {
  const others = wishes.filter((other) => other.id !== id);
  return wish ? sortWishes([...others, wish]) : others;
}

export const wishEdits: EditKind<WishEdit> = {
  queue: 'wishEdits',
  async send(signedIn, { id, wish }, signal) {
    const call = { params: { id }, signal };
    const saved =
      wish && (await signedIn.client('PUT /savings/wishes/:id', { ...call, body: wish }));
    if (!wish) await signedIn.client('DELETE /savings/wishes/:id', call);
    await storeChange<SavingsTerms>(signedIn, SAVINGS_TERMS_KEY, (terms) => ({
      ...terms,
      wishes: replaceWish(terms.wishes, id, saved),
    }));
  },
  replaces: (later, refused) => later.id === refused.id,
};

export const awayMarks: EditKind<AwayMark & QueuedEdit> = {
  queue: 'awayMarks',
  async send(signedIn, body, signal) {
    await signedIn.client('PATCH /savings/away', { body, signal });
    await storeChange<SavingsTerms>(signedIn, SAVINGS_TERMS_KEY, (terms) => ({
      ...terms,
      markedAway: markAway(terms.markedAway, body),
    }));
  },
};
