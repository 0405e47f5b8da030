export const report = {
  title: 'Sleep report',
} as const;
