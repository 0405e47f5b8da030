export { NightGraphsScrubber } from './NightGraphsScrubber';
