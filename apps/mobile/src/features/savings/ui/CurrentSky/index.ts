export { CurrentSky } from './CurrentSky';
