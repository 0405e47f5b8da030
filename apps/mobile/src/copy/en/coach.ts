export const coach = {
  title: 'Coach comments',
  fromCoach: 'From your coach',
  line: 'Coach: {{comment}}',
  onItsWay: 'Your comment is on its way',
  tones: { praise: 'Going well', advice: 'A suggestion' },
  byModel: 'Written by AI',
  showNewest: 'Show the newest comments',
  noneFor: 'There is no comment here for {{night}}.',
  emptyTitle: 'No comments yet',
  empty: 'Sleep on your mattress, and your coach will write once you are up.',
  notMedical: 'Comments are general suggestions, not medical advice.',
} as const;
