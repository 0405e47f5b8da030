import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({ drawer: { width: 280 } });
