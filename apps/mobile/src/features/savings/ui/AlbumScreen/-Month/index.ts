export { AlbumMonth } from './AlbumMonth';
