export { StartProblemScreen } from './StartProblemScreen';
