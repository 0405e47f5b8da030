import { skyOf } from '@smart-mattress/domain';
import type { FilledWish, LocalDate, SavingsMonth, Tally } from '@smart-mattress/domain';
import type { ReactElement } from 'react';

import { useTranslation } from '@/copy';

import { SkyCard } from '../SkyCard';

interface ICurrentSkyProps {
  month: SavingsMonth;
  tally: Tally;
  wishes: readonly FilledWish[];
  today: LocalDate;
  newNights: readonly LocalDate[];
}

/** The sky explains itself until the sleeper has this many stars. */
const HINT_UNTIL_STARS = 4;

export function CurrentSky({ month, tally, wishes, ...card }: ICurrentSkyProps): ReactElement {
  const { t } = useTranslation();
  const notes = tally.settled.length < HINT_UNTIL_STARS ? [t('savings.sky.hint')] : [];
  return <SkyCard sky={skyOf(month, tally, wishes)} notes={notes} {...card} />;
}
