export { EmptyNightsLine } from './EmptyNightsLine';
