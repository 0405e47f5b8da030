export { MattressStatus } from './MattressStatus';
