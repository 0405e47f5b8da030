export { CorrectionGraph } from './CorrectionGraph';
