import type { LocalDate } from '@smart-mattress/domain';
import type { ReactElement } from 'react';

import { useTranslation } from '@/copy';
import { AppText } from '@/ui/AppText';

import { bindUnits } from '../../lib/bindUnits';
import { useNightComment } from '../../lib/useComments';

interface ICoachLineProps {
  night: LocalDate;
}

/** Only the opening, which is the good news if the comment leads with any. */
const FIRST_SENTENCE = /^.+?(。|\.(?= )|$)/;

/** A night's comment as a quiet note, for inside another card. */
export function CoachLine({ night }: ICoachLineProps): ReactElement | null {
  const { t } = useTranslation();
  const comment = useNightComment(night);
  if (comment === null) return null;
  const opening = comment !== 'onItsWay' && FIRST_SENTENCE.exec(comment.summary)?.[0];
  return (
    <AppText variant="note" tone="soft">
      {opening ? t('coach.line', { comment: bindUnits(opening) }) : t('coach.onItsWay')}
    </AppText>
  );
}
