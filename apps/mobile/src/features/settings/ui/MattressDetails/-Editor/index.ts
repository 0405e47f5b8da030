export { MattressDetailsEditor, type EditedDetail } from './MattressDetailsEditor';
