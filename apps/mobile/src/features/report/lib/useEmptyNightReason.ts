import type { LocalDate } from '@smart-mattress/domain';

import { useDevice } from '@/hooks/useDevice';
import { useNow } from '@/hooks/useNow';
import { useSavingsTerms } from '@/hooks/useSavingsTerms';

import { explainEmptyNight } from './explainEmptyNight';

export function useEmptyNightReason(date: LocalDate): ReturnType<typeof explainEmptyNight> {
  const mattress = useDevice().data ?? null;
  const away = useSavingsTerms().data?.away ?? [];
  return explainEmptyNight(date, mattress, away, useNow());
}
