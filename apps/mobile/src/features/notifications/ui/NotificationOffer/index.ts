export { NotificationOffer } from './NotificationOffer';
