import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme';

export const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', columnGap: SPACE.tight },
  words: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.tight },
  title: { flexGrow: 1 },
});
