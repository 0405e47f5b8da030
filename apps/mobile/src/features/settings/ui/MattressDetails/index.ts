export { MattressDetails } from './MattressDetails';
