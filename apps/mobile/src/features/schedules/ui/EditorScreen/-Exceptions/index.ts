export { EditorExceptions } from './EditorExceptions';
