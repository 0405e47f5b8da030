export { AwayEditor } from './AwayEditor';
