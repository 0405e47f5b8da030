export { BalanceSummary } from './BalanceSummary';
