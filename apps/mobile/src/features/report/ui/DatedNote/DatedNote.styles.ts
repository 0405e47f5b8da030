import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  parts: { flexDirection: 'row', flexWrap: 'wrap', maxWidth: '100%' },
  part: { maxWidth: '100%' },
});
