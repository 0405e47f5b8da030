export { RotaEndNotice } from './RotaEndNotice';
