export { DayCell } from './DayCell';
export { MAX_TEXT_GROWTH } from './DayCell.styles';
