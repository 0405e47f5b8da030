export { UpNextRun } from './UpNextRun';
