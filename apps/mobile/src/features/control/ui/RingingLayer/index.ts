export { RingingLayer } from './RingingLayer';
