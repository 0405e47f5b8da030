export const coach = {
  title: 'Coach comments',
  fromCoach: 'From your coach',
  onItsWay: 'Your comment is on its way',
  tones: { praise: 'A good night', advice: 'A suggestion' },
  byModel: 'Written by AI',
  showNewest: 'Show the newest comments',
  noneFor: 'There is no comment here for {{night}}.',
  emptyTitle: 'No comments yet',
  empty: 'Sleep on your mattress tonight, and your coach will write in the morning.',
  notMedical: 'Comments are general suggestions, not medical advice.',
} as const;
