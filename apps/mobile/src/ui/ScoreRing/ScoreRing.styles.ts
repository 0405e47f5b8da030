import { StyleSheet } from 'react-native';

export const DIAMETER = 92;
export const STROKE = 8;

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
