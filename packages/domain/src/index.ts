export * from './checkIn';
export * from './cycles';
export * from './device';
export * from './input';
export * from './savings';
export * from './schedule';
export * from './sleep';
export * from './time';
