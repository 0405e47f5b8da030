export * from './joinRecordings';
export * from './night';
export * from './recording';
export * from './score';
export * from './totalsOf';
export * from './usual';
