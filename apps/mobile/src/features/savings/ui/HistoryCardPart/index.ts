export { HistoryCardPart } from './HistoryCardPart';
