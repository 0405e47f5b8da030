import { RATINGS } from '@smart-mattress/domain';
import type { ReactElement } from 'react';

import { useTranslation } from '@/copy';
import { BottomSheet } from '@/ui/BottomSheet';
import { Button } from '@/ui/Button';

import { useRatingLabel } from '../../lib/useRatingLabel';
import type { IQuestionProps } from '../CheckIn/CheckIn.typings';

const BEST_FIRST = [...RATINGS].reverse();

interface ICheckInSheetProps extends IQuestionProps {
  onClose: () => void;
}

export function CheckInSheet({ answer, onAnswer, onClose }: ICheckInSheetProps): ReactElement {
  const { t } = useTranslation();
  const labelOf = useRatingLabel();
  return (
    <BottomSheet title={t('checkIn.title')} onClose={onClose}>
      {BEST_FIRST.map((rating) => (
        <Button
          key={rating}
          label={labelOf(rating)}
          variant={rating === answer ? 'primary' : 'outline'}
          icon={rating === answer ? 'check' : undefined}
          onPress={() => onAnswer(rating)}
        />
      ))}
      <Button
        label={t('checkIn.skip')}
        variant="quiet"
        disabled={answer !== undefined}
        onPress={() => onAnswer(null)}
      />
    </BottomSheet>
  );
}
