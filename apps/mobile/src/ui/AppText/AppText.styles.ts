import { StyleSheet } from 'react-native';

import { TYPE } from '@/theme';

export const styles = StyleSheet.create({
  ...TYPE,
  centered: { maxWidth: '100%', textAlign: 'center' },
});
