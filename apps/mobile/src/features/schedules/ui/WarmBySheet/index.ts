export { WarmBySheet } from './WarmBySheet';
