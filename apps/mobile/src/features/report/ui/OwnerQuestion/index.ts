export { OwnerQuestion } from './OwnerQuestion';
