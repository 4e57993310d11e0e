// One worked drill for each kind of finding. Every question has a 60 s target, and skills start at 50.
import { listSkillChanges } from '../../src/modules/history/sessionOutcome';
import { describeDrill } from '../../src/screens/DrillSummary/wording/finding';
import { ADVICE } from '../../src/screens/DrillSummary/wording/lesson';
import {
  describeSkillChange,
  explainSkillChange,
} from '../../src/screens/DrillSummary/wording/skills';
import { describeDrillTime } from '../../src/screens/DrillSummary/wording/timing';
import { createQuestions } from '../support/questionFixtures';
import {
  applySteps,
  combineSteps,
  completeDrill,
  createOutcome,
  endSessionNow,
  leaveForSeconds,
  repeatAttempt,
  selectAnswer,
  sendTriage,
  startDrill,
  waitSeconds,
} from '../support/sessionFixtures';
import { fillSection, RIGHT, RUSHED, SKIPPED, WRONG } from './papers';

const getLesson = record => describeDrill(createOutcome(record));

function submitAnswers(count, seconds, outcome = 'correct', action = 'answer') {
  return Array(count).fill(
    combineSteps(
      waitSeconds(seconds),
      selectAnswer(outcome),
      sendTriage(action),
    ),
  );
}

function playDrill(mode, steps) {
  return applySteps(startDrill(mode, createQuestions('dm', 10)), steps);
}

/** Flags a wrong guess on the first `guessCount` questions, and keeps it when they return. */
function playWithGuesses(mode, guessCount) {
  return playDrill(mode, [
    ...submitAnswers(guessCount, 5, 'wrong', 'flag'),
    ...submitAnswers(10 - guessCount, 40),
    ...submitAnswers(guessCount, 0, 'wrong'),
  ]);
}

/** Returns the note and the explanation of a skill that stood at a rated 50. */
function getSkillText(record, skillKey) {
  const outcome = createOutcome(record);
  const { before, after } = listSkillChanges(outcome).find(
    change => change.after.skillKey === skillKey,
  );
  const change = { before: { ...before, evidenceCount: 20 }, after };
  return [describeSkillChange(change), explainSkillChange(outcome, change)];
}

describe('a pack drill', () => {
  test('at 1.3 times the target ends on a lesson about pace', () => {
    expect(
      getLesson(completeDrill('pack', repeatAttempt(12, { seconds: 78 }))),
    ).toMatchObject({
      lead: 'You took 78\u00a0seconds an answer, against a target of 60.',
      detail:
        'On the test’s clock, time would have run out before your last 3 answers.',
      advice: ADVICE.moveOn,
    });
  });

  test('with one late answer and five errors leads with the errors', () => {
    const attempts = [
      ...repeatAttempt(5, { ...WRONG, seconds: 61 }),
      ...repeatAttempt(5, { seconds: 61 }),
    ];
    expect(getLesson(completeDrill('pack', attempts))).toMatchObject({
      lead: expect.stringContaining('cost you 5 marks'),
      detail:
        'On the test’s clock, time would have run out before your last answer.',
    });
  });

  test('ended after only right answers accounts for its missing mark', () => {
    const record = playDrill('pack', [
      ...submitAnswers(5, 40),
      endSessionNow(),
    ]);
    expect(getLesson(record).detail).toContain(
      'The question that you stopped on counts as blank.',
    );
  });

  test.each([
    ['Every answer was right.', 'carryOn', []],
    [
      'Question 2 took 2\u00a0minutes and earned nothing.',
      'parkEarly',
      [RIGHT, { ...WRONG, seconds: 120 }],
    ],
    ['You left 2 questions blank.', 'guess', [SKIPPED, SKIPPED, WRONG]],
    [
      'Two rushed answers cost you 2 marks.',
      'slowDown',
      [RUSHED, RUSHED, WRONG],
    ],
    [
      'Two questions that you worked through cost you 2 marks.',
      'review',
      [WRONG, WRONG],
    ],
    [
      'Venn questions that you worked through cost you 2 marks.',
      'review',
      repeatAttempt(2, { ...WRONG, type: 'venn' }),
    ],
    [
      'You were often close: 3 answers that you worked through earned half marks.',
      'review',
      repeatAttempt(3, { kind: 'yesno', outcome: 'half' }),
    ],
    [
      'You ran over the time for this drill.',
      'moveOn',
      [...repeatAttempt(9, { seconds: 62 }), WRONG],
    ],
  ])('can lead with "%s", and advise %s', (lead, adviceKey, attempts) => {
    expect(
      getLesson(completeDrill('pack', fillSection(attempts))),
    ).toMatchObject({ lead, advice: ADVICE[adviceKey] });
  });

  test.each([
    [3, 'Good triage: you lost marks only on what you chose to park.'],
    [
      7,
      'You flagged or skipped 7 questions, which is more than the test leaves time to go back to.',
    ],
  ])('with %d flagged guesses leads with "%s"', (guessCount, expected) => {
    expect(getLesson(playWithGuesses('pack', guessCount)).lead).toBe(expected);
  });

  test.each([
    ['errors', repeatAttempt(2, { ...WRONG, type: 'venn' })],
    ['time sinks', [{ ...WRONG, type: 'venn', seconds: 120 }]],
  ])(
    'whose %s are of one type names that type’s method card',
    (_, attempts) => {
      expect(
        getLesson(completeDrill('pack', fillSection(attempts))).questionType,
      ).toBe('venn');
    },
  );

  test('with no answers judges nothing', () => {
    expect(
      getLesson(completeDrill('pack', fillSection([], SKIPPED))).lead,
    ).toMatch(/^You gave no answers/);
  });

  test('ended after two answers claims no pattern', () => {
    expect(
      getLesson(playDrill('pack', [...submitAnswers(2, 40), endSessionNow()])),
    ).toMatchObject({
      lead: 'Two answers earned 2 of 2 marks.',
      detail: 'That is too little to show a pattern.',
    });
  });
});

test('a review drill counts the mistakes that were put right', () => {
  expect(getLesson(completeDrill('review', [RIGHT, RIGHT, WRONG])).lead).toBe(
    'You put 2 of 3 earlier mistakes right.',
  );
});

describe('a pace drill’s finding agrees with its skill', () => {
  test.each([
    [
      20,
      'Good pace: you lost nothing to the clock or to rushing.',
      'up 5',
      'No question was late, blank or rushed.',
    ],
    [
      63,
      'Timing let you down on 1 of 10 questions.',
      'up 2',
      '1 of 10 questions was late, blank or rushed. That rates 70, above your earlier 50.',
    ],
    [
      78,
      'Timing let you down on 3 of 10 questions.',
      'down 4',
      '3 of 10 questions were late, blank or rushed. That rates 10, below your earlier 50.',
    ],
  ])(
    'when all ten are right, outside the window at %d s',
    (seconds, ...expected) => {
      const record = completeDrill('pace', repeatAttempt(10, { seconds }));
      expect([getLesson(record).lead, ...getSkillText(record, 'pace')]).toEqual(
        expected,
      );
    },
  );
});

test('a pace drill puts its late answers down to the earlier overruns', () => {
  expect(
    getLesson(completeDrill('pace', repeatAttempt(10, { seconds: 78 }))).detail,
  ).toBe(
    'You ran over the target on 10. You answered 3 after the time was up.',
  );
});

test('a slow pace drill that is ended before its budget runs out is not called good pace', () => {
  expect(
    getLesson(playDrill('pace', [...submitAnswers(5, 85), endSessionNow()]))
      .lead,
  ).toBe('You took 85\u00a0seconds an answer, against a target of 60.');
});

describe('a triage drill', () => {
  test('credits wrong, flagged guesses as good calls', () => {
    expect(getLesson(playWithGuesses('triage', 3))).toMatchObject({
      lead: 'You made a good call on 10 of 10 questions.',
      advice: ADVICE.reviewParked,
    });
  });

  test('lists its faults, and advises on the commonest', () => {
    const attempts = fillSection(
      [WRONG, ...repeatAttempt(2, { seconds: 100 })],
      { seconds: 40 },
    );
    expect(getLesson(completeDrill('triage', attempts))).toEqual({
      lead: 'You made a good call on 7 of 10 questions.',
      detail:
        'You stayed too long on 2 and missed or guessed 1 without a flag.',
      advice: ADVICE.parkEarly,
    });
  });
});

test.each([
  [
    'You made 6 planned guesses and left nothing blank.',
    playWithGuesses('guess', 6),
  ],
  [
    'You worked through every question in time.',
    playDrill('guess', submitAnswers(10, 30)),
  ],
  [
    'You worked through every question, with no time in reserve.',
    playDrill('guess', submitAnswers(10, 35)),
  ],
  [
    'You planned 0 of the 3 guesses that you needed.',
    playDrill('guess', submitAnswers(10, 50)),
  ],
])('a guess drill can lead with "%s"', (expected, record) => {
  expect(getLesson(record).lead).toBe(expected);
});

describe('a stamina drill', () => {
  const slowRecord = completeDrill(
    'stamina',
    repeatAttempt(20, { seconds: 84 }),
  );

  test('all right at 1.4 times the target blames the clock, not a fade', () => {
    expect(getLesson(slowRecord)).toEqual({
      lead: 'Your accuracy did not fade, but you ran out of time.',
      detail: 'It was 100% in the first quarter, and 100% in the last.',
      advice: ADVICE.paceFirst,
    });
  });

  test.each([
    [
      'fatigue',
      'up 7',
      'Your accuracy did not fall from the first quarter to the last.',
    ],
    [
      'pace',
      'down 8',
      '6 of 20 questions were late, blank or rushed. That rates 10, below your earlier 50.',
    ],
  ])(
    'all right at 1.4 times the target moves %s %s',
    (skillKey, ...expected) => {
      expect(getSkillText(slowRecord, skillKey)).toEqual(expected);
    },
  );

  test('all right at 1.4 times the target accounts for the question that the clock cut off', () => {
    expect(getSkillText(slowRecord, 'DM.accuracy')[1]).toMatch(
      /^You got 14 of 15 questions right, with 1 left blank\./,
    );
  });

  test.each([
    [1, 'Your accuracy dipped by too little to call a fade.'],
    [3, 'Your accuracy faded.'],
    [20, '20 questions that you worked through cost you 20 marks.'],
  ])('with its last %d wrong leads with "%s"', (wrongCount, expected) => {
    const attempts = [
      ...repeatAttempt(20 - wrongCount),
      ...repeatAttempt(wrongCount, WRONG),
    ];
    expect(getLesson(completeDrill('stamina', attempts)).lead).toBe(expected);
  });
});

test.each([
  [0, 'You did not reach 8 questions, which still count as new.'],
  [7, 'You did not reach 8 questions, of which 3 still count as new.'],
  [10, 'You did not reach 8 questions.'],
])(
  'a drill of %d repeats that expires on question 2 says "%s"',
  (repeatCount, expected) => {
    const attempts = fillSection(
      repeatAttempt(repeatCount, { seconds: 400, isRepeat: true }),
      { seconds: 400 },
    );
    expect(
      describeDrillTime(createOutcome(completeDrill('triage', attempts))),
    ).toBe(`The clock ran out at 10\u00a0min. ${expected}`);
  },
);

test('a drill that expires while the user is away is not called slow', () => {
  expect(
    getLesson(
      playDrill('triage', [...submitAnswers(4, 40), leaveForSeconds(600)]),
    ).lead,
  ).toBe('The clock ran out while you were away.');
});
