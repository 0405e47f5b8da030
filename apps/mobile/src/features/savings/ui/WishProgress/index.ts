export { WishProgress } from './WishProgress';
