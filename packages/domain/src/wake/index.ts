export * from './ringsNow';
