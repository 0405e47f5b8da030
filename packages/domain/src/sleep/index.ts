export * from './joinRecordings';
export * from './night';
export * from './recording';
export * from './score';
export * from './stageRuns';
export * from './takeaway';
export * from './totalsOf';
export * from './usual';
