export { NightViewEmpty } from './NightViewEmpty';
