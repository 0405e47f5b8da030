export { AccountLoadingScreen } from './AccountLoadingScreen';
