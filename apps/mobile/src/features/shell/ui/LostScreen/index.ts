export { LostScreen } from './LostScreen';
