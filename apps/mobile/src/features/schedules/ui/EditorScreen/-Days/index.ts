export { EditorDays } from './EditorDays';
