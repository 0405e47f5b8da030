export { StampGrid } from './StampGrid';
