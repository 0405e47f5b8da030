export { CycleList } from './CycleList';
