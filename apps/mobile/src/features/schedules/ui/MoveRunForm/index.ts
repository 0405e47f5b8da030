export { MoveRunForm } from './MoveRunForm';
