export { NightViewSessions } from './NightViewSessions';
