export { MorningRating } from './MorningRating';
