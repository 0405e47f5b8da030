export { MainDrawerScene } from './MainDrawerScene';
