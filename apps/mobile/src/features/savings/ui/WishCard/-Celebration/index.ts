export { WishCelebration } from './WishCelebration';
