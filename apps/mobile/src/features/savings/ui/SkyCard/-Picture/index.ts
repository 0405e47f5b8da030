export { SkyCardPicture } from './SkyCardPicture';
