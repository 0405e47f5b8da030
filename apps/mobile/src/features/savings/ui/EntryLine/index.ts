export { EntryLine } from './EntryLine';
