export { LastNightBlockHeadline } from './LastNightBlockHeadline';
