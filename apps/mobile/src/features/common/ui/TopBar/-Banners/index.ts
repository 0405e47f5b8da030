export { TopBarBanners } from './TopBarBanners';
