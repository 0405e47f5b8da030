export { EditorOptions } from './EditorOptions';
