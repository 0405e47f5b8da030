export * from './alarm';
export * from './device';
