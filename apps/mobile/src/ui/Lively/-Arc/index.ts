export { Arc } from './Arc';
