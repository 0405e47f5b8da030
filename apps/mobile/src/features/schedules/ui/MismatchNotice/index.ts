export { MismatchNotice } from './MismatchNotice';
