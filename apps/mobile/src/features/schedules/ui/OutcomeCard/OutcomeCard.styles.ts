import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme';

export const styles = StyleSheet.create({
  card: { gap: SPACE.tight, paddingVertical: SPACE.block },
});
