export { EarningRule } from './EarningRule';
