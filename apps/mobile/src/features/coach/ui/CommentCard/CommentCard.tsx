import type { CoachComment } from '@smart-mattress/contract';
import { shiftDate, type LocalDate } from '@smart-mattress/domain';
import type { ReactElement } from 'react';

import { useFormat, useTranslation } from '@/copy';
import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';
import { SectionHeader } from '@/ui/SectionHeader';

import { bindUnits } from '../../lib/bindUnits';
import { styles } from './CommentCard.styles';

interface ICommentCardProps {
  comment: CoachComment;
  /** The comment that a link led to. */
  isMarked: boolean;
  today: LocalDate;
}

export function CommentCard({ comment, isMarked, today }: ICommentCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { nightOf, tone, locale, text, source } = comment;
  return (
    <Card variant={isMarked ? 'wash' : 'plain'} style={styles.card}>
      <SectionHeader
        inCard
        title={format.datesSeenFrom(nightOf, shiftDate(nightOf, 1), today)}
        note={t(`coach.tones.${tone}`)}
      />
      <AppText selectable accessibilityLanguage={locale}>
        {bindUnits(text)}
      </AppText>
      {source === 'model' && (
        <AppText variant="note" tone="soft">
          {t('coach.byModel')}
        </AppText>
      )}
    </Card>
  );
}
