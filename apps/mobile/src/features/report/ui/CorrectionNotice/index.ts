export { CorrectionNotice } from './CorrectionNotice';
