export { RatingTrend } from './RatingTrend';
