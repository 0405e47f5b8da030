export { UpNextSilenced } from './UpNextSilenced';
