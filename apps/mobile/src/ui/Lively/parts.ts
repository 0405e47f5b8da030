export { default as Swipeable } from 'react-native-gesture-handler/ReanimatedSwipeable';

export { Arc } from './-Arc';
export { Fade } from './-Fade';
export { Pulse } from './-Pulse';
export { TouchLayer } from './-TouchLayer';
