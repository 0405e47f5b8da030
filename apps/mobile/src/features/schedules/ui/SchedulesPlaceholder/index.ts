export { SchedulesPlaceholder } from './SchedulesPlaceholder';
