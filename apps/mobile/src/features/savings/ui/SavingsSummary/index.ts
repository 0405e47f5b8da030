export { SavingsSummary } from './SavingsSummary';
