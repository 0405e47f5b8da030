export { MainDrawerMenu } from './MainDrawerMenu';
