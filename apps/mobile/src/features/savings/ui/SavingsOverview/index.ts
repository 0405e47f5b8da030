export { SavingsOverview } from './SavingsOverview';
