import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme';

export const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginVertical: SPACE.tight },
  stack: { flexDirection: 'column-reverse', alignItems: 'flex-start' },
  words: { flex: 1, paddingRight: SPACE.tight },
  outcome: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.snug,
    rowGap: SPACE.tight,
    marginTop: SPACE.tight,
  },
  // The link is a full tap target, but takes only its text's height in the layout.
  points: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    paddingVertical: SPACE.block,
    marginVertical: -SPACE.block,
  },
  earned: { flexShrink: 1 },
  hint: { position: 'absolute', alignSelf: 'center', bottom: SPACE.block + SPACE.hair },
});
