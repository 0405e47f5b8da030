export { SchedulesOverview } from './SchedulesOverview';
