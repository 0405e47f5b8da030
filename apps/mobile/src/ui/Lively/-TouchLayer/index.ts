export { TouchLayer } from './TouchLayer';
