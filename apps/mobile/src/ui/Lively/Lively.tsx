export { GestureHandlerRootView as GestureRoot } from 'react-native-gesture-handler';

export { Arc, Fade, Pulse, Swipeable, TouchLayer } from './parts';
