export { NightFiguresRow } from './NightFiguresRow';
