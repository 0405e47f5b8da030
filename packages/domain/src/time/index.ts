export * from './dates';
export * from './timeOfDay';
export * from './units';
export * from './wallTime';
