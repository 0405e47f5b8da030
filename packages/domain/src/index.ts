// The cycle model is imported as `/cycles`.
export * from './checkIn';
export * from './coach';
export * from './device';
export * from './history';
export * from './home';
export * from './input';
export * from './limits';
export * from './savings';
export * from './schedule';
export * from './sleep';
export * from './time';
export * from './wake';
