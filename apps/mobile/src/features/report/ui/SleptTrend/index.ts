export { SleptTrend } from './SleptTrend';
