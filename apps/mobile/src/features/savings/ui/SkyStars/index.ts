export { SkyStars } from './SkyStars';
