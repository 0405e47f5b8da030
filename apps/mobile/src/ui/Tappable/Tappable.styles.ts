import { StyleSheet } from 'react-native';

import { DISABLED, PRESSED, TAP_SIZE } from '@/theme';

export const styles = StyleSheet.create({
  target: { minHeight: TAP_SIZE, minWidth: TAP_SIZE },
  pressed: PRESSED,
  disabled: DISABLED,
});
