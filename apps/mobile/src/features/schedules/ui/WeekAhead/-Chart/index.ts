export { WeekAheadChart } from './WeekAheadChart';
