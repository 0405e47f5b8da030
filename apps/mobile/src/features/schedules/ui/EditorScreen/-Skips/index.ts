export { EditorSkips } from './EditorSkips';
