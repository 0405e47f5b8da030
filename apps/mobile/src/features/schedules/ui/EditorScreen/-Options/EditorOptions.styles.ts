import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme';

export const styles = StyleSheet.create({
  fields: { gap: SPACE.gutter, paddingTop: SPACE.tight, paddingBottom: SPACE.roomy },
  choice: { gap: SPACE.snug },
});
