import type { Routine } from '@smart-mattress/domain';
import type { ReactElement } from 'react';

import { closeCheckInSheet } from '../../lib/checkInSheet';
import { useCheckInAnswer } from '../../lib/useCheckInAnswer';
import { useCheckInOffer } from '../../lib/useCheckInOffer';
import { CheckInCard } from '../CheckInCard';
import { CheckInSheet } from '../CheckInSheet';

interface ICheckInProps {
  routine: Routine;
}

/** The morning's question, as a sheet or a card, or nothing when it is not due. */
export function CheckIn({ routine }: ICheckInProps): ReactElement | null {
  const offer = useCheckInOffer(routine);
  const [given, give] = useCheckInAnswer();
  const shown = given ?? offer;
  if (!shown) return null;
  const question = {
    answer: given?.rating,
    onAnswer: (rating: number | null) => give({ ...shown, rating }),
  };
  return shown.form === 'sheet' ? (
    <CheckInSheet {...question} onClose={closeCheckInSheet} />
  ) : (
    <CheckInCard {...question} />
  );
}
