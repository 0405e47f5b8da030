export { NightParts } from './NightParts';
