export { Card } from './Card';
export { useCardWidth } from './useCardWidth';
