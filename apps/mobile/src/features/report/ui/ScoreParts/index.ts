export { ScoreParts } from './ScoreParts';
