export { AlarmCardBody } from './AlarmCardBody';
