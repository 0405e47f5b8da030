export { ScoreSheet } from './ScoreSheet';
