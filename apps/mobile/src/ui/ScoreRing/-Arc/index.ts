export { ScoreRingArc } from './ScoreRingArc';
