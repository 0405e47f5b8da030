export { LastNightBlockNaps } from './LastNightBlockNaps';
