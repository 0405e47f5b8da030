import type { LocalDate } from '@smart-mattress/domain';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';

import { linkedDate } from '@/features/common/lib/nightLinks';

import type { PeriodKind } from './periods';

export interface ReportPlace {
  view: 'night' | PeriodKind;
  /** Undefined follows the night that the report opens on. */
  date: LocalDate | undefined;
}

interface Moved extends ReportPlace {
  /** The link that the visit began with. A new one starts over. */
  link: LocalDate | undefined;
}

function placeOf(moved: Moved | null, link: LocalDate | undefined): ReportPlace {
  return moved && moved.link === link ? moved : { view: 'night', date: link };
}

/**
 * Where the sleeper is in the report. Moving is local state, since a change of route would render
 * the whole navigator. Leaving forgets it, so the next visit starts from its own link.
 */
export function useReportPlace(): [
  ReportPlace,
  (change: Partial<ReportPlace>) => void,
  LocalDate | undefined,
] {
  const link = linkedDate(useLocalSearchParams().night);
  const [moved, setMoved] = useState<Moved | null>(null);
  const navigation = useNavigation();
  useEffect(() => navigation.addListener('blur', () => setMoved(null)), [navigation]);
  const move = (change: Partial<ReportPlace>): void =>
    setMoved((before) => ({ ...placeOf(before, link), ...change, link }));
  return [placeOf(moved, link), move, link];
}
