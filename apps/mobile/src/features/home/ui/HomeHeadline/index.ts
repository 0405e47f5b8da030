export { HomeHeadline } from './HomeHeadline';
