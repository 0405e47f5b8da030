export { CheckInSheet } from './CheckInSheet';
