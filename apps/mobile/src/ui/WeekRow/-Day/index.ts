export { WeekRowDay } from './WeekRowDay';
