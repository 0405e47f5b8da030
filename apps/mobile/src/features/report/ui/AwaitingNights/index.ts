export { AwaitingNights } from './AwaitingNights';
