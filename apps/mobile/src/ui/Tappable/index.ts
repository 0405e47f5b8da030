export { Tappable, type ITappableProps } from './Tappable';
