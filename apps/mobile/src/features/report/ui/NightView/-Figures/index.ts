export { NightViewFigures } from './NightViewFigures';
