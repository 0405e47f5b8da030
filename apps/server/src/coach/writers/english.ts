import type { Phrasebook } from './phrasebook';

export const english: Phrasebook = {
  gap: ' ',
  observations: {
    best: [
      'This was the best score of your last {n} nights.',
      'None of your last {n} nights scored higher than this one.',
    ],
    aboveUsual: [
      'Your score was {n} above your usual.',
      'This night scored {n} higher than your usual.',
      'You topped your usual score by {n}.',
    ],
    longer: [
      'You slept {time} longer than usual.',
      'You had {time} more sleep than you usually do.',
      'This was a longer sleep than usual, by {time}.',
    ],
    deeper: [
      'You had {time} more deep sleep than usual.',
      'Your deep sleep ran {time} longer than it usually does.',
      'You slept more deeply than usual, with an extra {time} of deep sleep.',
    ],
    quicker: [
      'You fell asleep {time} sooner than usual.',
      'Sleep came easily, {time} sooner than it usually does.',
      'You drifted off {time} faster than usual.',
    ],
    calmer: [
      'You woke {n} fewer times than usual.',
      'It was a calm night, with {n} fewer wakings than usual.',
      'Your sleep was less broken than usual, with {n} fewer wakings.',
    ],
    rising: [
      'Your average score this week is {n} higher than the week before.',
      'The week is going well, with your average score up by {n}.',
    ],
    feltRested: [
      'You woke feeling good, and rated the morning {n} out of 5.',
      'Your own rating of the morning was a bright {n} out of 5.',
    ],
    restedLately: [
      'You have been waking well lately, at {n} out of 5 on average.',
      'Your recent check-ins average a bright {n} out of 5.',
    ],
    steadyBedtime: [
      'You went to bed within {time} of your usual time.',
      'You kept to your usual bedtime.',
      'Your bedtime was right on your usual rhythm.',
    ],
    quick: [
      'You were asleep in just {time}.',
      'Sleep came quickly, after {time}.',
      'It took you only {time} to drift off.',
    ],
    deep: [
      'You had a good {time} of deep sleep.',
      'Deep sleep added up to a solid {time}.',
      'You spent {time} in deep sleep, a good share of the night.',
    ],
    efficient: [
      'You were asleep for {n}% of your time in bed.',
      'You spent little time awake, sleeping for {n}% of your time in bed.',
      'A good {n}% of your time in bed was sleep.',
    ],
    sound: ['You slept well.', 'This was a good night’s sleep.', 'That was a restful night.'],
    noSleep: [
      'The mattress recorded no sleep in your {time} in bed.',
      'You were in bed for {time}, but no sleep was recorded.',
    ],
    missing: [
      'The sensor missed {time}, so you may have slept more than this shows.',
      'There is no reading for {time} of the night, which can lower the score.',
    ],
    short: [
      'At {time}, your sleep was on the short side.',
      'You slept for {time}, less than most people need.',
      'This was a short sleep, at {time}.',
    ],
    shorter: [
      'You slept {time} less than usual.',
      'Your sleep was {time} shorter than it usually is.',
      'You had {time} less sleep than you usually do.',
    ],
    lighter: [
      'You had {time} less deep sleep than usual.',
      'Your sleep was lighter than usual, with {time} less deep sleep.',
      'Deep sleep was {time} short of your usual.',
    ],
    slower: [
      'Falling asleep took {time} longer than usual.',
      'You lay awake {time} longer than usual before sleep came.',
      'You needed {time} more than usual to drift off.',
    ],
    restless: [
      'You woke {n} more times than usual.',
      'The night was a little restless, with {n} more wakings than usual.',
      'Your sleep was more broken than usual, with {n} extra wakings.',
    ],
    lateBedtime: [
      'You went to bed {time} later than usual.',
      'Your night began {time} after your usual bedtime.',
      'Bedtime was {time} later than your usual.',
    ],
    falling: [
      'Your average score this week is {n} lower than the week before.',
      'Your average score has eased by {n} since the week before.',
    ],
    feltTired: [
      'You rated the morning {n} out of 5, so you may not have felt rested.',
      'It sounds like a heavy morning, at {n} out of 5.',
    ],
    tiredLately: [
      'Mornings have felt heavy lately, at {n} out of 5 on average.',
      'Your recent check-ins are on the low side, averaging {n} out of 5.',
    ],
    slow: [
      'It took you {time} to fall asleep.',
      'Sleep was slow to come, taking {time}.',
      'You lay awake for {time} before drifting off.',
    ],
    shallow: [
      'Your sleep was on the light side, with {n}% of it deep.',
      'Deep sleep made up a modest {n}% of your sleep.',
      'There was room for more deep sleep, which came to {n}% of the total.',
    ],
    awake: [
      'You spent {time} awake in bed.',
      'Time awake in bed added up to {time}.',
      'You were awake for {time} of your time in bed.',
    ],
  },
  suggestions: {
    checkSensor: [
      'If you did sleep, check that the mattress lies flat and its controller is connected.',
      'If that seems wrong, check the connection between the mattress and its controller.',
    ],
    keepSignal: [
      'If this keeps happening, check that the mattress has power through the night.',
      'Lying near the middle of the mattress may help the sensor keep track.',
    ],
    windDown: [
      'Dim lights and no screens for the last half hour may help sleep come sooner.',
      'The Sleep-onset motion could be worth a try as you settle in.',
      'If sleep is slow to come, it can help to get up for a while and return once you feel drowsy.',
    ],
    deepen: [
      'A walk or some exercise earlier in the day often makes for deeper sleep.',
      'Keeping coffee and tea to the first half of the day may help you sleep more deeply.',
      'A warm bath an hour or two before bed may help you sleep more deeply.',
    ],
    settle: [
      'A dark, quiet and slightly cool room makes it easier to stay asleep.',
      'Going easy on alcohol and large drinks in the evening may make for a calmer night.',
      'If you wake in the night, leaving the clock and the phone alone can help you drift off again.',
    ],
    makeRoom: [
      'If you can, leave a little more time for sleep tonight.',
      'Starting to wind down half an hour earlier could win some of that time back.',
      'An earlier bedtime is usually a gentler way to catch up than a late morning.',
    ],
    keepRhythm: [
      'Getting up at the same time each day is an easy way to steady your rhythm.',
      'A heater timer set for your usual bedtime can be a gentle cue to turn in.',
      'Some daylight soon after waking helps sleepiness arrive on time in the evening.',
    ],
    goGently: [
      'Opening the curtains as soon as you are up may make mornings feel easier.',
      'A few minutes of the Stretch motion may ease you into the day.',
      'How you feel matters more than any score, so take it gently where you can.',
    ],
  },
  totals: [
    'You scored {score}, with {asleep} asleep.',
    'In all you slept {asleep}, for a score of {score}.',
    'The night came to {asleep} of sleep and a score of {score}.',
  ],
  scoreAlone: ['This night scored {score}.', 'Your score was {score}.'],
  scoreDespiteLength: [
    'You scored {score}, though the score does not count length.',
    'Your score of {score} tells how well you slept, not how long.',
  ],
  encouragements: [
    'The same evening routine is worth keeping.',
    'Nothing needs changing tonight.',
    'It may be worth noting what you did the day before.',
    'A similar bedtime tonight can help keep this going.',
    'That is a good start to the day.',
  ],
};
