export { NightHeadline } from './NightHeadline';
