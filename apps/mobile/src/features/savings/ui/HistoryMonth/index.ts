export { HistoryMonth } from './HistoryMonth';
