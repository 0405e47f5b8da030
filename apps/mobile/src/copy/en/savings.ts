export const savings = {
  title: 'Sleep savings',
} as const;
