export { CorrectionForm } from './CorrectionForm';
