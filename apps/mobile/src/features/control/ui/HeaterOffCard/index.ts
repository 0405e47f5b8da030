export { HeaterOffCard } from './HeaterOffCard';
