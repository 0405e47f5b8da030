export { LastNightBlock } from './LastNightBlock';
