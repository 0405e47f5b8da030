export { StampCard } from './StampCard';
