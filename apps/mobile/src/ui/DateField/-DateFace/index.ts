export { DateFace } from './DateFace';
