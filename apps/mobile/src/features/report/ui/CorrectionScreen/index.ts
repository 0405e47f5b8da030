export { CorrectionScreen } from './CorrectionScreen';
