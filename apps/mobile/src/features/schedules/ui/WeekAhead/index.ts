export { WeekAhead } from './WeekAhead';
