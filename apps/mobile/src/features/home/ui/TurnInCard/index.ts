export { TurnInCard } from './TurnInCard';
