export { SessionRemark } from './SessionRemark';
