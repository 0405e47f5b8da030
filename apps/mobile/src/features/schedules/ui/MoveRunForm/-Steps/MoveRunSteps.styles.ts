import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme';

export const styles = StyleSheet.create({
  groups: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.roomy, rowGap: SPACE.snug },
  group: { flexGrow: 1, gap: SPACE.tight },
  steps: { flexDirection: 'row', gap: SPACE.tight },
  step: { flexGrow: 1, paddingHorizontal: SPACE.tight },
});
