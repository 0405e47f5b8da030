export { UpNextWarnings } from './UpNextWarnings';
