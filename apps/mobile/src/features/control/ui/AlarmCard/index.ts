export { AlarmCard } from './AlarmCard';
