export { BedtimeNote } from './BedtimeNote';
