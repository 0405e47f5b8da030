export { CorrectionPreview } from './CorrectionPreview';
