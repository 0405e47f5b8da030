import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme';

export const styles = StyleSheet.create({
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.snug, marginTop: SPACE.tight },
  answer: { flexGrow: 1 },
});
