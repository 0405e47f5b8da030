import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme';

export const styles = StyleSheet.create({
  month: { paddingBottom: SPACE.roomy },
});
