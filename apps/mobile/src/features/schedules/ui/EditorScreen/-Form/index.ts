export { EditorForm } from './EditorForm';
