export { WeekRow } from './WeekRow';
