export { MissedAlarmNotice } from './MissedAlarmNotice';
