// Gesture Handler's older row takes the same props and needs no Reanimated.
export { Swipeable } from 'react-native-gesture-handler';
