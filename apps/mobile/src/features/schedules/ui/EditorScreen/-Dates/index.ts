export { EditorDates } from './EditorDates';
