export { BelowTheFold } from './BelowTheFold';
