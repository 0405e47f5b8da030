import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({ skipped: { textDecorationLine: 'line-through' } });
