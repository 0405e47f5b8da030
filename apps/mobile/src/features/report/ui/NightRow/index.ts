export { NightRow } from './NightRow';
