export { PastReportsScreen } from './PastReportsScreen';
