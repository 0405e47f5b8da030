import { StyleSheet } from 'react-native';

import { DIAMETER } from './ScoreRing.const';

export const styles = StyleSheet.create({
  ring: { width: DIAMETER, height: DIAMETER },
  figure: { fontSize: DIAMETER / 3, lineHeight: DIAMETER / 2 },
  centre: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
