export { NightTotals } from './NightTotals';
