export { AlbumPreview } from './AlbumPreview';
