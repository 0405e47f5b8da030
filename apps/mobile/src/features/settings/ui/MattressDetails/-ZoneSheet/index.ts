export { MattressDetailsZoneSheet } from './MattressDetailsZoneSheet';
