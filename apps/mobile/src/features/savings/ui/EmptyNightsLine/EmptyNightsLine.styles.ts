import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  choice: { maxWidth: '50%' },
  ownLine: { width: '100%' },
});
