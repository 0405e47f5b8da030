export { NightScreen } from './NightScreen';
