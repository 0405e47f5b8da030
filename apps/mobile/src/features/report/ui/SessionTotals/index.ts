export { SessionTotals } from './SessionTotals';
