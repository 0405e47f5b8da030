export * from './habits';
