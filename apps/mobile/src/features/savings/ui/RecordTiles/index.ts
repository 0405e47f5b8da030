export { RecordTiles } from './RecordTiles';
