export { NightFigures } from './NightFigures';
