import type { LocalDate } from '@smart-mattress/domain';
import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import { startTransition, useCallback, useState } from 'react';

import { linkedDate } from '@/features/common/lib/nightLinks';

import type { PeriodKind } from './periods';

export interface ReportPlace {
  view: 'night' | PeriodKind;
  /** Undefined follows the night that the report opens on. */
  date: LocalDate | undefined;
}

/**
 * Where the sleeper is in the report. Moving is local state, since a change of route would render
 * the whole navigator. Leaving forgets it, so the next visit starts from its own link.
 */
export function useReportPlace(): [
  ReportPlace,
  (place: ReportPlace) => void,
  LocalDate | undefined,
] {
  const link = linkedDate(useLocalSearchParams().night);
  const [moved, setMoved] = useState<(ReportPlace & { link: typeof link }) | null>(null);
  // As a transition, so that the screen being opened does not wait for this one to go back.
  useFocusEffect(useCallback(() => () => startTransition(() => setMoved(null)), []));
  const move = useCallback((place: ReportPlace) => setMoved({ ...place, link }), [link]);
  return [moved && moved.link === link ? moved : { view: 'night', date: link }, move, link];
}
