export * from './typedInput';
