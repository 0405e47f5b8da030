export { StampSheet } from './StampSheet';
