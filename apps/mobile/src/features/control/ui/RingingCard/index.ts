export { RingingCard } from './RingingCard';
