export { SkyPicture } from './SkyPicture';
