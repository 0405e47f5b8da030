export { KeyboardAwareScrollView, KeyboardProvider, KeyboardStickyView } from './Keyboard';
