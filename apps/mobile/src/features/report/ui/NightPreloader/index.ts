export { NightPreloader } from './NightPreloader';
