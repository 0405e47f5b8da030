import type { Phrasebook } from './phrasebook';

export const english: Phrasebook = {
  gap: ' ',
  topics: {
    noSleep: [
      'The mattress recorded no sleep in your {time} in bed.',
      'You were in bed for {time}, but no sleep was recorded.',
    ],
    napOnly: [
      'All {time} of the sleep that the mattress recorded came from napping.',
      'Only napping was recorded this time, {time} in all.',
    ],
    awake: [
      'You were awake for {time} between going to bed and getting up.',
      'Time awake added up to {time}.',
      'You spent {time} awake in all.',
      'Your time awake came to {time}.',
    ],
    slow: [
      'It took you {time} to fall asleep.',
      'Sleep was slow to come, taking {time}.',
      'You drifted off {time} after lying down.',
    ],
    short: [
      'At {time}, your sleep was on the short side.',
      'You slept for {time}, which may not have been enough.',
      'This was a short sleep, at {time}.',
    ],
    missing: [
      'The sensor missed {time}, so you may have slept more than this shows.',
      'There is no reading for {time}, so some sleep may not be counted.',
    ],
    shorter: [
      'You slept {time} less than usual.',
      'Your sleep was {time} shorter than it usually is.',
      'You had {time} less sleep than you usually do.',
    ],
    feltTired: [
      'You said that you woke tired, at {n} out of 5.',
      'You rated your waking {n} out of 5, which sounds like a tired start.',
    ],
    noDeep: [
      'The sensor did not pick up any deep sleep this time.',
      'Your sleep was recorded as light throughout.',
    ],
    littleDeep: [
      'Your sleep was on the light side, with {time} of deep sleep.',
      'Deep sleep came to {time}, which held the score back.',
      'Deep sleep was a little scarce, at {time}.',
    ],
    lieIn: [
      'You got up {time} later than usual.',
      'You stayed in bed {time} past your usual rising time.',
    ],
    best: [
      'This was the best of your last {n} scores.',
      'None of your last {n} scores was higher than this one.',
    ],
    aboveUsual: [
      'Your score was {n} above your usual, which is good to see.',
      'This was a step up, scoring {n} higher than your usual.',
      'You topped your usual score by {n}.',
    ],
    longer: [
      'You slept {time} longer than usual.',
      'You had {time} more sleep than you usually do.',
      'Your sleep was {time} longer than it usually is.',
    ],
    lessAwake: [
      'You lay awake {time} less than usual.',
      'Your sleep held better than usual, with {time} less spent awake.',
    ],
    deeper: [
      'You had {time} more deep sleep than usual.',
      'Your deep sleep ran {time} longer than it usually does.',
      'You slept more deeply than usual, with an extra {time} of deep sleep.',
    ],
    quicker: [
      'Falling asleep took {time} less than usual.',
      'You drifted off {time} faster than usual.',
    ],
    fewerWakings: [
      'You woke {n} fewer times than usual.',
      'Your sleep was less broken than usual, with {n} fewer wakings.',
    ],
    betterWeek: [
      'Your average score for the past week is {n} higher than the week before.',
      'Week on week, your average score is up by {n}.',
    ],
    steadyRising: [
      'You have got up near your usual time on each of the last {n} days.',
      'Your rising time has held steady over the last {n} days.',
      'The last {n} days all began near your usual time, which is good for your body clock.',
    ],
    steadyBedtime: ['You kept to your usual bedtime.', 'You went to bed close to your usual time.'],
    quick: [
      'You were asleep in just {time}.',
      'Sleep came quickly, after {time}.',
      'It took you only {time} to drift off.',
    ],
    deep: [
      'You had a good {time} of deep sleep.',
      'Deep sleep added up to a solid {time}.',
      'You spent {time} in deep sleep, a good share of the whole.',
    ],
    efficient: [
      'You were asleep for {n}% of your time in bed.',
      'You slept through {n}% of your time in bed.',
    ],
    feltRested: [
      'You said that you woke rested, at {n} out of 5.',
      'It is good to hear that you felt rested, at {n} out of 5.',
    ],
    totals: [
      'You scored {n}, with {time} asleep.',
      'Altogether you slept {time}, for a score of {n}.',
      'That made {time} of sleep and a score of {n}.',
    ],
    totalsWithNap: [
      'You scored {n}, and slept {time} with {nap} of napping counted in.',
      'Counting {nap} of napping you slept {time}, and your score was {n}.',
    ],
    scoreAlone: ['The score came to {n}.', 'Your score was {n}.'],
    scoreDespiteLength: [
      'You scored {n}, though the score does not count length.',
      'Your score of {n} tells how well you slept, not how long.',
      'The sleep that you did get scored {n}.',
      'For quality alone, it scored {n}.',
    ],
  },
  advice: {
    checkSensor: [
      'If you did sleep, it is worth checking that the mattress lies flat and its controller is connected. If not, go gently today.',
      'If that seems wrong, the connection to the controller is worth a look. If it is right, go gently today.',
    ],
    keepSignal: [
      'If this keeps happening, it is worth checking that the mattress stays powered.',
      'Lying near the middle of the mattress may help the sensor keep track.',
    ],
    sleptElsewhere: [
      'Naps alone leave your usual figures as they are, and any sleep elsewhere is not counted.',
      'Naps alone do not enter your averages. If that was all the sleep you had, go gently today.',
    ],
    riseSteadily: [
      'Getting up at the same time each day, however you slept, is one of the best ways to steady your sleep.',
      'A steady rising time, days off included, helps sleepiness arrive when you want it.',
      'It may help to get up at the same time every day, and go to bed only once you feel sleepy.',
      'Sleep cannot be forced, but a steady rising time is in your hands, and sleep tends to follow it.',
    ],
    riseSteadilyOnShifts: [
      'If your hours change, a steady rising time for each kind of day can help your sleep settle.',
      'Where your hours allow, getting up at the same time for several days running helps steady your sleep.',
      'Sleeping at unusual or changing hours is hard on anyone. A steady rising time, on the days that allow it, still helps.',
      'Within each run of similar days, getting up at the same time gives your body clock something to hold on to.',
      'It may help to lie down only once you feel sleepy, and keep as steady a rising time as your hours allow.',
    ],
    keepRisingSteadily: [
      'Your steady rising time is well worth keeping, however you slept. Sleep can take a few weeks to follow it.',
      'You already keep a steady rising time. Lying down only once you feel sleepy is a good next step.',
      'A steady rising time is one of the best things for sleep, and you are already keeping one.',
      'It is not easy to keep a steady rising time on little sleep, and it is worth going on with.',
    ],
    whenAwake: [
      'When you cannot get back to sleep, it can help to sit somewhere dim and return once you feel drowsy.',
      'If you wake, leaving the clock and the phone alone makes it easier to settle again.',
      'A dark, quiet and slightly cool room makes it easier to stay asleep.',
      'There is no need to make up for lost sleep: an ordinary, active day helps sleepiness build by itself.',
      'If you have alcohol or a large drink near bedtime, having less may mean less waking.',
      'If thoughts keep you awake, writing them down well before bed can help you put them aside.',
      'Some daylight soon after getting up helps your body clock keep time.',
    ],
    windDown: [
      'Dim lights and no screens for the last half hour may help sleep come.',
      'The Sleep-onset motion could be worth a try as you settle in.',
      'When sleep will not come, it can help to get up for a while and return once you feel drowsy.',
      'Waiting until you feel sleepy before you lie down often shortens the wait.',
      'Slow breathing, with each breath out longer than the breath in, may help you settle.',
    ],
    trimStart: [
      'If you were reading or resting on purpose, you can trim that time in the report. If not, a steady rising time helps.',
      'If you were not yet trying to sleep, the report lets you trim the start. If you were, a steady rising time helps.',
      'Time spent reading in bed can be trimmed in the report. If sleep just would not come, a steady rising time helps.',
    ],
    sleepByDay: [
      'Sleeping by day is harder, and blackout curtains or an eye mask can make a real difference.',
      'Earplugs or a soft, even sound can keep daytime noise from reaching you.',
      'Keeping out of bright light for the last hour before a daytime sleep may help it hold.',
      'Before a daytime sleep, it may help to leave off coffee and tea about six hours ahead.',
      'Rooms warm up by day, so cooling yours before you lie down may help.',
    ],
    makeTime: [
      'If you can, a little more time for sleep tonight would be well spent.',
      'Going to bed just a quarter of an hour earlier adds up over a week.',
      'A heater timer set a little before your usual bedtime can be a gentle cue to turn in.',
      'An earlier bedtime is usually a gentler way to catch up than a late morning.',
      'Is there one thing in your evening that could wait until tomorrow? That time could go to sleep.',
      'Charging your phone away from the bed can make it easier to turn in earlier.',
      'If you feel drowsy today, a short nap in the early afternoon can take the edge off.',
      'Getting things ready the night before may let you set the alarm a little later.',
    ],
    makeTimeOnShifts: [
      'When your hours leave little room for sleep, a short nap can help you through.',
      'It may help to set aside your next sleep in advance, as you would an appointment.',
      'Letting those around you know your sleeping hours can help keep those hours quiet.',
    ],
    evenOut: [
      'A long lie-in can be a sign of too little sleep on other days, so a little more on those may help.',
      'Spreading that extra sleep over the week is easier on your body clock.',
      'Some daylight soon after a late start makes it easier to feel sleepy on time tonight.',
    ],
    deepen: [
      'A walk or some exercise, well before bed, often makes for deeper sleep.',
      'Leaving off coffee and tea about six hours before bed may help you sleep more deeply.',
      'A warm bath an hour or two before bed may help you sleep more deeply.',
      'Deep sleep varies from person to person and the mattress only estimates it, so how you feel is the better guide.',
      'A slightly cool bedroom can make deep sleep easier to reach.',
    ],
    goGently: [
      'Bright light soon after you get up may help you feel more awake.',
      'A few minutes of the Stretch motion may ease you into the day.',
      'How you feel matters more than any score, so it is fine to take things gently.',
      'A short walk can lift a heavy start more than you might expect.',
    ],
    keepGoing: [
      'Whatever you did before bed seems worth keeping.',
      'That is a good start to the day.',
      'It may be worth noting what the day before was like, in case something in it helped.',
      'Sleep like this is a good one to build on.',
      'May the next sleep be as restful.',
    ],
  },
  doctor: [
    'Restful sleep seems to have been hard to come by for three weeks now. If that is affecting your days, a doctor can help.',
    'Much of your sleep in the last three weeks does not seem to have been restful. It may be worth talking it over with a doctor.',
  ],
};
