export { MakerPageButton } from './MakerPageButton';
