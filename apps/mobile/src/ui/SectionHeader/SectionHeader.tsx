import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../AppText';
import { styles } from './SectionHeader.styles';

interface ISectionHeaderProps {
  title: string;
  /** A quiet figure at the other end, such as "2 of 5". */
  note?: string;
  /** As a card's first line, with no space above. */
  inCard?: boolean;
}

export function SectionHeader({ title, note, inCard }: ISectionHeaderProps): ReactElement {
  return (
    <View style={[styles.row, !inCard && styles.apart]}>
      <AppText variant="section" heading={2} style={styles.words}>
        {title}
      </AppText>
      {note !== undefined && (
        <AppText variant="note" tone="soft" style={styles.words}>
          {note}
        </AppText>
      )}
    </View>
  );
}
