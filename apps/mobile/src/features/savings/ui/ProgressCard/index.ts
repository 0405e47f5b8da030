export { ProgressCard } from './ProgressCard';
