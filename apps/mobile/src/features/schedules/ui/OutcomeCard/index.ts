export { OutcomeCard } from './OutcomeCard';
