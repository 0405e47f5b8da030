import type { LocalDate } from '@smart-mattress/domain';

import { useDevice } from '@/hooks/useDevice';
import { useNightDoubt, type NightDoubt } from '@/hooks/useNightDoubt';
import { useNow } from '@/hooks/useNow';
import { useAwayRanges } from '@/hooks/useAwayRanges';

import { explainEmptyNight } from './explainEmptyNight';

export function useEmptyNightReason(
  date: LocalDate,
): ReturnType<typeof explainEmptyNight> | NightDoubt {
  const mattress = useDevice().data ?? null;
  const away = useAwayRanges();
  const doubt = useNightDoubt(date);
  const reason = explainEmptyNight(date, mattress, away, useNow());
  return reason === 'away' ? reason : (doubt ?? reason);
}
