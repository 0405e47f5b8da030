export { RingingScreen } from './RingingScreen';
