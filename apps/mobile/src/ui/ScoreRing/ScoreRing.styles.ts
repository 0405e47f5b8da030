import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  centre: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
