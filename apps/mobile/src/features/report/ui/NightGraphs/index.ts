export { NightGraphs } from './NightGraphs';
