export { CorrectionNotMe } from './CorrectionNotMe';
