export { HistoryLine } from './HistoryLine';
