export { GraphFrame } from './GraphFrame';
