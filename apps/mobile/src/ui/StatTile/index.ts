export { StatGrid, StatTile } from './StatTile';
