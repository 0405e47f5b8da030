export { SyncBadge } from './SyncBadge';
