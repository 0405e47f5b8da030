export { ScheduleCalendarDay } from './ScheduleCalendarDay';
