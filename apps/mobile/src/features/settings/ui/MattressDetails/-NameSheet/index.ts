export { MattressDetailsNameSheet } from './MattressDetailsNameSheet';
