export { NextMilestone } from './NextMilestone';
