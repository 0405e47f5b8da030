import type { LocalDate } from '@smart-mattress/domain';
import type { ReactElement } from 'react';

import { useTranslation } from '@/copy';
import type { IAction } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';

import { useEmptyNightReason } from '../../../lib/useEmptyNightReason';
import { MorningRating } from '../../MorningRating';

interface INightViewEmptyProps {
  date: LocalDate;
  rating: number | null;
  isLastNight: boolean;
  isReadOnly: boolean;
  action: IAction | undefined;
}

export function NightViewEmpty({
  date,
  rating,
  isLastNight,
  isReadOnly,
  action,
}: INightViewEmptyProps): ReactElement {
  const { t } = useTranslation();
  const reason = useEmptyNightReason(date);
  const doubt = reason === 'checking' || reason === 'cannotCheck' ? reason : null;
  const cause = reason === 'checking' || isReadOnly ? null : reason;
  return (
    <>
      <EmptyState
        icon="moon"
        title={t(`report.${isLastNight ? 'missingLast' : 'missingThat'}.${doubt ?? 'none'}`)}
        message={cause ? t(`report.noDataReasons.${cause}`) : undefined}
        action={action}
      />
      {rating !== null && <MorningRating night={date} rating={rating} isReadOnly={isReadOnly} />}
    </>
  );
}
