export { WishCard } from './WishCard';
