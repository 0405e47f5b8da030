export { TrendViewNights } from './TrendViewNights';
