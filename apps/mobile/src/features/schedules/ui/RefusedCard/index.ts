export { RefusedCard } from './RefusedCard';
