import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme';

export const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.snug },
  run: { flexGrow: 1, flexShrink: 1, flexBasis: 110, paddingVertical: SPACE.block },
  skip: { marginVertical: SPACE.block },
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.block },
});
