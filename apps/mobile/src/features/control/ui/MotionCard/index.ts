export { MotionCard } from './MotionCard';
