import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme';

/** Touches count up to the card's edges, so that a handle at either end is a thumb wide. */
export const TOUCH_MARGIN = SPACE.roomy;

export const styles = StyleSheet.create({
  reach: { marginHorizontal: -TOUCH_MARGIN, paddingHorizontal: TOUCH_MARGIN },
  frame: { marginLeft: TOUCH_MARGIN },
});
