export { LevelSlider } from './LevelSlider';
