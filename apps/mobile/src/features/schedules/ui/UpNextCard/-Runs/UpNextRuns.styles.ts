import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme';

export const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
  run: { flexGrow: 1, flexShrink: 1, flexBasis: 110, paddingVertical: SPACE.md },
  skip: { marginVertical: SPACE.md },
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.md },
});
