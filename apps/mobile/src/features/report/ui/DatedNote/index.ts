export { DatedNote } from './DatedNote';
