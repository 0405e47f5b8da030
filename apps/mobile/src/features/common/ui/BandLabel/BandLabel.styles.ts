import { StyleSheet } from 'react-native';

import { CORNER, SPACE } from '@/theme';

export const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: SPACE.snug + SPACE.hair,
    paddingVertical: SPACE.hair,
    borderRadius: CORNER.control,
  },
});
