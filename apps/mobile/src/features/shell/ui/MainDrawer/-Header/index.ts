export { MainDrawerHeader } from './MainDrawerHeader';
