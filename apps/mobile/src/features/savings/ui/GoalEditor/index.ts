export { GoalEditor } from './GoalEditor';
