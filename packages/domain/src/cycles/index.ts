export * from './estimateCycles';
