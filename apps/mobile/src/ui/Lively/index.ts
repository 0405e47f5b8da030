export { Arc, Fade, GestureRoot, Pulse, Swipeable, TouchLayer } from './Lively';
