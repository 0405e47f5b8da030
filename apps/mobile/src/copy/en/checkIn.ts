export const checkIn = {
  title: 'Morning check-in',
} as const;
