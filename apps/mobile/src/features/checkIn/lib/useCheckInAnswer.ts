import { useEffect, useState } from 'react';

import { useErrorText } from '@/hooks/useErrorText';
import { useMattress } from '@/hooks/useMattress';
import { useSaveEdit } from '@/hooks/useOutbox';
import { usePreferences } from '@/store/preferences';
import { showToast } from '@/ui/Toast';

import { checkInEdits } from './checkInEdits';
import type { CheckInOffer } from './useCheckInOffer';

/** The question stays this long, so that the second tap of a double tap reaches nothing beneath it. */
const SHOW_ANSWER_MS = 500;

interface Answer extends CheckInOffer {
  /** Null for Skip. */
  rating: number | null;
}

/** The answer that has just been given, and how to give one. */
export function useCheckInAnswer(): [Answer | null, (answer: Answer) => void] {
  const errorText = useErrorText();
  const { ownerId } = useMattress();
  const { mutate } = useSaveEdit(checkInEdits);
  const [given, setGiven] = useState<Answer | null>(null);

  useEffect(() => {
    if (!given) return;
    const timer = setTimeout(() => setGiven(null), SHOW_ANSWER_MS);
    return () => clearTimeout(timer);
  }, [given]);

  function give(answer: Answer): void {
    if (given) return;
    setGiven(answer);
    const { date, rating } = answer;
    function markDone(): void {
      usePreferences.setState(({ checkInDates }) => ({
        checkInDates: { ...checkInDates, [ownerId]: date },
      }));
    }
    const onError = (error: Error): void => showToast({ message: errorText(error) });
    if (rating === null) markDone();
    else mutate({ date, rating, ifUnrated: true }, { onSuccess: markDone, onError });
  }

  return [given, give];
}
