export { NightFiguresSheet } from './NightFiguresSheet';
