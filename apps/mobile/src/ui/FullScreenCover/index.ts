export { FullScreenCover } from './FullScreenCover';
