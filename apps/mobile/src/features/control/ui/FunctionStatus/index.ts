export { FunctionStatus } from './FunctionStatus';
