export { EditorRepeat } from './EditorRepeat';
