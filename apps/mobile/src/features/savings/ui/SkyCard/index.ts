export { SkyCard } from './SkyCard';
