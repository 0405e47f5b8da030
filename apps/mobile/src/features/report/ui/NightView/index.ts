export { NightView } from './NightView';
