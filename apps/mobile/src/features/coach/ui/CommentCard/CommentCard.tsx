import type { CoachComment } from '@smart-mattress/contract';
import type { ReactElement } from 'react';

import { useFormat, useTranslation } from '@/copy';
import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';
import { SectionHeader } from '@/ui/SectionHeader';

import { styles } from './CommentCard.styles';

interface ICommentCardProps {
  comment: CoachComment;
  /** The comment that a link led to. */
  isMarked: boolean;
  /** A date of another year is shown with its year. */
  thisYear: string;
}

export function CommentCard({ comment, isMarked, thisYear }: ICommentCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { nightOf, tone, locale, text, source } = comment;
  return (
    <Card variant={isMarked ? 'wash' : 'plain'} style={styles.card}>
      <SectionHeader
        inCard
        title={
          nightOf.startsWith(thisYear)
            ? format.night(nightOf)
            : t('coach.nightInYear', { night: format.night(nightOf), year: nightOf.slice(0, 4) })
        }
        note={t(`coach.tones.${tone}`)}
      />
      <AppText selectable accessibilityLanguage={locale}>
        {text}
      </AppText>
      {source === 'model' && (
        <AppText variant="caption" tone="soft">
          {t('coach.byModel')}
        </AppText>
      )}
    </Card>
  );
}
