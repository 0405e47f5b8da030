export { MonthGraph } from './MonthGraph';
