export { LastNightBlockCard } from './LastNightBlockCard';
