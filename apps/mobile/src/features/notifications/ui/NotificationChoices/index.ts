export { NotificationChoices } from './NotificationChoices';
