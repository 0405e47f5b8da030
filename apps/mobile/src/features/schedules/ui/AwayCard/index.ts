export { AwayCard } from './AwayCard';
