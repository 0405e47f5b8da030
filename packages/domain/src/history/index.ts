export * from './buildHistory';
export * from './listAskedRuns';
export * from './outcomes';
