export * from './fields';
export * from './findRefusal';
export * from './occurrences';
export * from './once';
export * from './schedule';
export * from './syncStateOf';
