export { TryStrengthButton } from './TryStrengthButton';
