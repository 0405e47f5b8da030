export * from './dayPartOf';
export * from './routine';
export * from './suggestBedtime';
