export const link = {
  title: 'Link your mattress',
} as const;
