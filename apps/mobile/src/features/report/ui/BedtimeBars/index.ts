export { BedtimeBars } from './BedtimeBars';
