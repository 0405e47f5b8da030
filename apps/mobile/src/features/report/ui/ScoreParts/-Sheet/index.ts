export { ScorePartsSheet } from './ScorePartsSheet';
