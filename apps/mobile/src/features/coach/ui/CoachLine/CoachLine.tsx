import type { LocalDate } from '@smart-mattress/domain';
import type { ReactElement } from 'react';

import { useTranslation } from '@/copy';
import { AppText } from '@/ui/AppText';

import { bindUnits } from '../../lib/bindUnits';
import { shortenForBedtime } from '../../lib/shortenForBedtime';
import { useNightComment } from '../../lib/useComments';

interface ICoachLineProps {
  night: LocalDate;
}

/** A night's comment as a quiet note, for inside another card. */
export function CoachLine({ night }: ICoachLineProps): ReactElement | null {
  const { t } = useTranslation();
  const comment = useNightComment(night);
  if (comment === null) return null;
  return (
    <AppText variant="note" tone="soft">
      {comment === 'onItsWay'
        ? t('coach.onItsWay')
        : t('coach.line', { comment: bindUnits(shortenForBedtime(comment)) })}
    </AppText>
  );
}
