export { SavingsPlaceholder } from './SavingsPlaceholder';
