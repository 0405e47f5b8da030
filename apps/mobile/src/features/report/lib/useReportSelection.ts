import type { LocalDate } from '@smart-mattress/domain';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';

import { linkedDate } from '@/features/common/lib/nightLinks';

import type { PeriodKind } from './periods';

interface Selection {
  view: 'night' | PeriodKind;
  /** Undefined until a night is chosen: the report then shows its default night. */
  date: LocalDate | undefined;
  /** The night named in the route. When it changes, the selection starts again from it. */
  linkedNight: LocalDate | undefined;
}

interface ReportSelection extends Selection {
  select(change: Partial<Pick<Selection, 'view' | 'date'>>): void;
}

/**
 * The tab and night that the report shows. They are local state, because a change of route would
 * render the whole navigator. Going to another screen of the drawer resets them, but a screen
 * that opens over the report does not.
 */
export function useReportSelection(): ReportSelection {
  const navigation = useNavigation();
  const linkedNight = linkedDate(useLocalSearchParams().night);
  const [chosen, setChosen] = useState<Selection | null>(null);
  useEffect(
    () =>
      navigation.addListener('blur', () => {
        const { routes, index } = navigation.getState()!;
        if (routes[index]?.name !== 'report') setChosen(null);
      }),
    [navigation],
  );

  const selection: Selection =
    chosen && chosen.linkedNight === linkedNight
      ? chosen
      : { view: 'night', date: linkedNight, linkedNight };
  return { ...selection, select: (change) => setChosen({ ...selection, ...change }) };
}
