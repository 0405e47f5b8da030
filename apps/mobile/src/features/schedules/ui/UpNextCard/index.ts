export { UpNextCard } from './UpNextCard';
