export { CoachCard } from './CoachCard';
