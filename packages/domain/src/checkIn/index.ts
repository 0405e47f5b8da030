export * from './checkInDate';
