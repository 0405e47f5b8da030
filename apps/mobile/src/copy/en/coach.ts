export const coach = {
  title: 'Coach comments',
} as const;
