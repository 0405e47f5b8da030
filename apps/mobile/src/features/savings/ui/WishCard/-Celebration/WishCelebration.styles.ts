import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme';

export const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACE.tight, paddingVertical: SPACE.wide },
  name: { alignSelf: 'stretch' },
});
