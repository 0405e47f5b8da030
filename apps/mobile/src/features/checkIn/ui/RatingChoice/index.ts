export { RatingChoice } from './RatingChoice';
