export { CoachLine } from './CoachLine';
