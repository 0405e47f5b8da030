export { StarHalos, type IHalos } from './StarHalos';
