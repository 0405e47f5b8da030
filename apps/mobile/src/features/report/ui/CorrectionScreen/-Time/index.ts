export { CorrectionTime } from './CorrectionTime';
