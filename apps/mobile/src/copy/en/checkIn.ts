export const checkIn = {
  title: 'How did you feel on waking?',
  ratings: {
    '1': 'Very tired',
    '2': 'A little tired',
    '3': 'So-so',
    '4': 'Rested',
    '5': 'Fully refreshed',
  },
  option: '{{rating}} · {{feeling}}',
  skip: 'Skip',
} as const;
