export { UnreadList } from './UnreadList';
