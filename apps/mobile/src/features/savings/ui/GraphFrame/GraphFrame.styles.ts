import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme';

export const HEIGHT = 132;
export const AXIS_WIDTH = 44;
export const TICK_WIDTH = 44;
/** Half a line of axis text, which is also room for a dot at the edge. */
export const MARGIN = 8;

export const styles = StyleSheet.create({
  frame: { height: HEIGHT + SPACE.roomy },
  level: { position: 'absolute', width: AXIS_WIDTH - SPACE.tight, textAlign: 'right' },
  tick: { position: 'absolute', top: HEIGHT - SPACE.hair, width: TICK_WIDTH, textAlign: 'center' },
});
