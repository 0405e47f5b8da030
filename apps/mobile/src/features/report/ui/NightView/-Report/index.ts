export { NightViewReport } from './NightViewReport';
