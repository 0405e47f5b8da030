import { RATINGS } from '@smart-mattress/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/copy';
import { AppText } from '@/ui/AppText';
import { Tappable } from '@/ui/Tappable';

import { useRatingLabel } from '../../lib/useRatingLabel';
import { useStyles } from './RatingChoice.styles';

interface IRatingChoiceProps {
  value: number | null;
  onChange: (rating: number) => void;
}

/** The five ratings in one row. They touch, since gaps would not leave 48 each on a small phone. */
export function RatingChoice({ value, onChange }: IRatingChoiceProps): ReactElement {
  const { t } = useTranslation();
  const labelOf = useRatingLabel();
  const styles = useStyles();
  return (
    <View style={styles.scale}>
      <View role="radiogroup" aria-label={t('checkIn.title')} style={styles.cells}>
        {RATINGS.map((rating, index) => (
          <Tappable
            key={rating}
            role="radio"
            aria-checked={rating === value}
            aria-label={labelOf(rating)}
            onPress={() => onChange(rating)}
            style={[styles.cell, index > 0 && styles.divided, rating === value && styles.selected]}
          >
            <AppText variant="sentenceStrong" tone={rating === value ? 'reversed' : 'ink'} centered>
              {rating}
            </AppText>
          </Tappable>
        ))}
      </View>
      <View aria-hidden style={styles.ends}>
        <AppText variant="note" tone="soft" style={styles.worst}>
          {t('checkIn.ratings.1')}
        </AppText>
        <AppText variant="note" tone="soft" style={styles.best}>
          {t('checkIn.ratings.5')}
        </AppText>
      </View>
    </View>
  );
}
