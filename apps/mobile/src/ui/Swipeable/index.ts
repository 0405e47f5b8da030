export { Swipeable, type SwipeableMethods } from './Swipeable';
