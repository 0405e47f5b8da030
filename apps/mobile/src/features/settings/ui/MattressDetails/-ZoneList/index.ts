export { MattressDetailsZoneList } from './MattressDetailsZoneList';
