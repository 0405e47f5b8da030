export { DayCell } from './DayCell';
