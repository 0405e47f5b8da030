import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/ui/AppText';

import { splitAtDates } from '../../lib/splitAtDates';
import { styles } from './DatedNote.styles';

/** A quiet line that never wraps in the middle of a date. */
export function DatedNote({ text }: { text: string }): ReactElement {
  return (
    <View style={styles.parts}>
      {splitAtDates(text).map((part, index) => (
        <AppText key={index} variant="note" tone="soft" style={styles.part}>
          {part}
        </AppText>
      ))}
    </View>
  );
}
