export { CorrectionGraphFrame } from './CorrectionGraphFrame';
