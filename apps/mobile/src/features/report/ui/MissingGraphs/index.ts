export { MissingGraphs } from './MissingGraphs';
