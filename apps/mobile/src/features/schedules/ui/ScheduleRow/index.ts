export { ScheduleRow } from './ScheduleRow';
