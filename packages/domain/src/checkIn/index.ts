export * from './findCheckIn';
export * from './ratings';
