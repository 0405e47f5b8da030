export { Awaiting } from './Awaiting';
