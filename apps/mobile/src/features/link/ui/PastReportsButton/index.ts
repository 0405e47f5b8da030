export { PastReportsButton } from './PastReportsButton';
