import { StyleSheet } from 'react-native';

import { themedStyles, TONES, TYPE } from '@/theme';

export const styles = StyleSheet.create({
  ...TYPE,
  centered: { maxWidth: '100%', textAlign: 'center' },
});

export const useToneStyles = themedStyles((palette) =>
  Object.fromEntries(Object.entries(TONES).map(([tone, ink]) => [tone, { color: palette[ink] }])),
);
