import { morningAfter, type LocalDate } from '@smart-mattress/domain';
import type { ReactElement } from 'react';

import { useTranslation } from '@/copy';
import { checkInEdits } from '@/features/checkIn/lib/checkInEdits';
import { useRatingLabel } from '@/features/checkIn/lib/useRatingLabel';
import { RatingChoice } from '@/features/checkIn/ui/RatingChoice';
import { useErrorText } from '@/hooks/useErrorText';
import { useSaveEdit } from '@/hooks/useOutbox';
import { Card } from '@/ui/Card';
import { Notice } from '@/ui/Notice';
import { SectionHeader } from '@/ui/SectionHeader';

interface IMorningRatingProps {
  night: LocalDate;
  rating: number | null;
  isReadOnly: boolean;
}

export function MorningRating({
  night,
  rating,
  isReadOnly,
}: IMorningRatingProps): ReactElement | null {
  const { t } = useTranslation();
  const labelOf = useRatingLabel();
  const errorText = useErrorText();
  const { mutate, error } = useSaveEdit(checkInEdits);
  if (isReadOnly && rating === null) return null;
  return (
    <Card>
      <SectionHeader
        title={t(rating === null ? 'checkIn.title' : 'report.rating')}
        note={rating === null ? undefined : labelOf(rating)}
        inCard
      />
      {!isReadOnly && (
        <RatingChoice
          value={rating}
          onChange={(chosen) =>
            mutate({ date: morningAfter(night), rating: chosen, ifUnrated: rating === null })
          }
        />
      )}
      {error && <Notice tone="problem" message={errorText(error)} />}
    </Card>
  );
}
