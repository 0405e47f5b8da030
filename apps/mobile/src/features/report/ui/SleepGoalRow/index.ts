export { SleepGoalRow } from './SleepGoalRow';
