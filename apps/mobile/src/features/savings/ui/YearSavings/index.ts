export { YearSavings } from './YearSavings';
