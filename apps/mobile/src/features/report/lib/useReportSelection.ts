import type { LocalDate } from '@smart-mattress/domain';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { startTransition, useEffect, useState } from 'react';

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

/** A hook of its own, so that the compiler keeps `select` the same from night to night. */
function useLinkedNight(): LocalDate | undefined {
  return linkedDate(useLocalSearchParams().night);
}

function selectionOf(chosen: Selection | null, linkedNight: LocalDate | undefined): Selection {
  if (chosen && chosen.linkedNight === linkedNight) return chosen;
  return { view: 'night', date: linkedNight, linkedNight };
}

/**
 * The tab and night that the report shows. They are local state, because a change of route would
 * render the whole navigator. Going to another screen of the drawer resets them, but a screen
 * that opens over the report does not.
 */
export function useReportSelection(): ReportSelection {
  const navigation = useNavigation();
  const linkedNight = useLinkedNight();
  const [chosen, setChosen] = useState<Selection | null>(null);
  useEffect(
    () =>
      navigation.addListener('blur', () => {
        const { routes, index } = navigation.getState()!;
        // A transition, so that the next screen does not wait for this one to be drawn again.
        if (routes[index]?.name !== 'report') startTransition(() => setChosen(null));
      }),
    [navigation],
  );

  const select: ReportSelection['select'] = (change) =>
    setChosen((before) => ({ ...selectionOf(before, linkedNight), ...change }));
  return { ...selectionOf(chosen, linkedNight), select };
}
