export { RingingScreenButton } from './RingingScreenButton';
