import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/copy';
import { AppText } from '@/ui/AppText';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';

import type { IQuestionProps } from '../CheckIn/CheckIn.typings';
import { RatingChoice } from '../RatingChoice';
import { styles } from './CheckInCard.styles';

export function CheckInCard({ answer, onAnswer }: IQuestionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card rows style={styles.card}>
      <View style={styles.header}>
        <AppText style={styles.question}>{t('checkIn.title')}</AppText>
        <Button
          label={t('checkIn.skip')}
          variant="quiet"
          disabled={answer !== undefined}
          onPress={() => onAnswer(null)}
          style={styles.skip}
        />
      </View>
      <RatingChoice value={answer ?? null} onChange={onAnswer} />
    </Card>
  );
}
