export { ScorePart } from './ScorePart';
