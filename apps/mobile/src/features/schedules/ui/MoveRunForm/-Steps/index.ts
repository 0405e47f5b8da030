export { MoveRunSteps } from './MoveRunSteps';
