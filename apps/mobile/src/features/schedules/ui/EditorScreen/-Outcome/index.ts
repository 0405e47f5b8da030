export { EditorOutcome } from './EditorOutcome';
