export { LastNightBlockMissing } from './LastNightBlockMissing';
