export { ScheduleCalendar } from './ScheduleCalendar';
