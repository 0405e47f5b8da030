import type { ReactElement } from 'react';

import { Announcement } from '@/ui/Announcement';
import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';

import { styles } from './OutcomeCard.styles';

interface IOutcomeCardProps {
  title: string;
  /** An entry that is not text is left out. */
  notes?: readonly (string | false | null | undefined)[];
}

/** What an edit will do, shown before it is made. */
export function OutcomeCard({ title, notes = [] }: IOutcomeCardProps): ReactElement {
  return (
    <Card variant="wash" aria-live="polite" style={styles.card}>
      <Announcement text={[title, ...notes].filter(Boolean).join('\n')} />
      <AppText variant="sentenceStrong">{title}</AppText>
      {notes.map((note, index) =>
        note ? (
          <AppText key={index} variant="note">
            {note}
          </AppText>
        ) : null,
      )}
    </Card>
  );
}
