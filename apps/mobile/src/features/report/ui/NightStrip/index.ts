export { NightStrip } from './NightStrip';
