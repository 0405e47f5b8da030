export { UpNextRuns } from './UpNextRuns';
