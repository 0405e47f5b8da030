export { RecordsLink } from './RecordsLink';
