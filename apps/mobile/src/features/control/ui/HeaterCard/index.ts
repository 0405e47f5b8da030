export { HeaterCard } from './HeaterCard';
