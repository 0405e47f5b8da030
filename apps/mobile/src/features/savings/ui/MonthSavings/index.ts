export { MonthSavings } from './MonthSavings';
