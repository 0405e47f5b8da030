export { ScoreRing } from './ScoreRing';
