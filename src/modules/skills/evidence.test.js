import { createQuestions } from '../../../test/support/questionFixtures';
import {
  abandonSession,
  applySteps,
  completeDrill,
  completeMock,
  endSection,
  repeatAttempt,
  selectAnswer,
  sendTriage,
  START_MS,
  startDrill,
  startMock,
  waitSeconds,
} from '../../../test/support/sessionFixtures';
import { reopenSession } from '../exam/lifecycle';
import { measureEvidence } from './evidence';

// Every question has a 60 s target. An attempt takes 40 s unless it says otherwise.
const CORRECT = { outcome: 'correct' };
const WRONG = { outcome: 'wrong' };
const BLANK = { outcome: 'blank' };
const RUSHED = { outcome: 'wrong', seconds: 20 };

function findEvidence(state, skillKey) {
  return measureEvidence(state).find(
    evidence => evidence.skillKey === skillKey,
  );
}

function measureMock(skillKey, attempts) {
  return findEvidence(completeMock({ DM: attempts }), skillKey);
}

function playTenQuestionMock(steps) {
  return applySteps(
    startMock([{ questions: createQuestions('dm', 10), durationSeconds: 600 }]),
    steps,
  );
}

describe('accuracy', () => {
  test('is measured for each section, with blanks as 0', () => {
    const state = completeMock({
      VR: [CORRECT, CORRECT, CORRECT, BLANK],
      QR: [CORRECT, WRONG],
    });
    expect(
      measureEvidence(state).filter(({ skillKey }) =>
        skillKey.endsWith('.accuracy'),
      ),
    ).toEqual([
      { skillKey: 'VR.accuracy', rawValue: 75, count: 4 },
      { skillKey: 'QR.accuracy', rawValue: 50, count: 2 },
    ]);
  });

  test('uses credit, so a two-mark question has no extra weight', () => {
    expect(
      measureMock('DM.accuracy', [{ kind: 'yesno', outcome: 'half' }, CORRECT])
        .rawValue,
    ).toBe(75);
  });
});

describe('pace, over ten questions', () => {
  test.each([
    ['no losses', 100, []],
    ['accuracy losses only', 100, [WRONG, WRONG]],
    ['one blank', 70, [BLANK]],
    ['one rushed', 70, [RUSHED]],
    ['one blank and one rushed', 40, [BLANK, RUSHED]],
    [
      'one rushed for half credit',
      85,
      [{ kind: 'rating', outcome: 'half', seconds: 20 }],
    ],
    ['one blank worth two marks', 70, [{ kind: 'yesno', outcome: 'blank' }]],
    ['four blanks', 0, repeatAttempt(4, BLANK)],
  ])('%s gives %d', (_, rawValue, losses) => {
    const attempts = [...losses, ...repeatAttempt(10 - losses.length)];
    expect(measureMock('pace', attempts)).toMatchObject({
      rawValue,
      count: 10,
    });
  });
});

test('triage is the share of good calls', () => {
  const attempts = [
    CORRECT,
    CORRECT,
    { firstAction: 'flag', outcome: 'wrong' },
    WRONG,
  ];
  expect(measureMock('triage', attempts)).toMatchObject({
    rawValue: 75,
    count: 4,
  });
});

describe('guess', () => {
  test('is the share of planned guesses, with the guesses as its count', () => {
    const attempts = [
      { seconds: 3, firstAction: 'skip' },
      ...repeatAttempt(3, { seconds: 3 }),
      CORRECT,
      BLANK,
    ];
    expect(measureMock('guess', attempts)).toMatchObject({
      rawValue: 25,
      count: 4,
    });
  });

  test('with no guesses and no blanks is 100, with the questions as its count', () => {
    expect(measureMock('guess', [CORRECT, WRONG, RUSHED])).toMatchObject({
      rawValue: 100,
      count: 3,
    });
  });

  test('with no guesses but a blank is not updated', () => {
    expect(measureMock('guess', [CORRECT, BLANK])).toBeUndefined();
  });
});

describe('fatigue', () => {
  test.each([
    ['steady accuracy', 100, [CORRECT, WRONG], [WRONG, CORRECT]],
    ['a fall of 50 points', 50, [CORRECT, CORRECT], [CORRECT, WRONG]],
    ['a fall of 100 points', 0, [CORRECT, CORRECT], [WRONG, BLANK]],
    ['a rise', 100, [WRONG, WRONG], [CORRECT, CORRECT]],
  ])(
    '%s from the first quarter to the last gives %d',
    (_, rawValue, firstQuarter, lastQuarter) => {
      const attempts = [
        ...firstQuarter,
        ...repeatAttempt(4, WRONG),
        ...lastQuarter,
      ];
      expect(measureMock('fatigue', attempts)).toMatchObject({
        rawValue,
        count: 8,
      });
    },
  );

  test('is not measured from fewer than four counted questions', () => {
    expect(
      measureMock('fatigue', [...repeatAttempt(3), { isRepeat: true }]),
    ).toBeUndefined();
  });

  test('is measured by the stamina drill', () => {
    const state = completeDrill('stamina', [...repeatAttempt(3), WRONG]);
    expect(findEvidence(state, 'fatigue')).toMatchObject({
      rawValue: 0,
      count: 4,
    });
  });

  test.each(['pack', 'review', 'pace', 'triage', 'guess'])(
    'is the one behaviour that the %s drill does not measure',
    mode => {
      const evidence = measureEvidence(completeDrill(mode, repeatAttempt(4)));
      expect(evidence.map(({ skillKey }) => skillKey)).toEqual([
        'DM.accuracy',
        'pace',
        'triage',
        'guess',
      ]);
    },
  );
});

describe('first sight', () => {
  test('repeats change no evidence', () => {
    const firstSights = [CORRECT, WRONG, RUSHED, CORRECT];
    const repeats = [CORRECT, BLANK, { seconds: 3 }].map(attempt => ({
      ...attempt,
      isRepeat: true,
    }));
    expect(
      measureEvidence(completeMock({ DM: [...firstSights, ...repeats] })),
    ).toEqual(measureEvidence(completeMock({ DM: firstSights })));
  });

  test('a session of repeats gives no evidence', () => {
    expect(
      measureEvidence(
        completeMock({ DM: repeatAttempt(5, { isRepeat: true }) }),
      ),
    ).toEqual([]);
  });

  test('a mock counts the questions that were never displayed', () => {
    const state = playTenQuestionMock([selectAnswer('correct'), endSection(0)]);
    expect(findEvidence(state, 'DM.accuracy')).toMatchObject({
      rawValue: 10,
      count: 10,
    });
  });

  test('a drill that runs out of time counts only the questions that it displayed', () => {
    const state = applySteps(startDrill('triage', createQuestions('dm', 10)), [
      selectAnswer('correct'),
      sendTriage('answer'),
      waitSeconds(600),
    ]);
    expect(findEvidence(state, 'DM.accuracy')).toMatchObject({
      rawValue: 50,
      count: 2,
    });
  });
});

describe('a drill with a 240 s budget', () => {
  const completeDrillAt = totalSeconds =>
    completeDrill('pack', [
      ...repeatAttempt(3, { seconds: 60 }),
      { seconds: totalSeconds - 180 },
    ]);

  test('counts a correct answer just inside the budget', () => {
    expect(findEvidence(completeDrillAt(239.9), 'DM.accuracy').rawValue).toBe(
      100,
    );
  });

  test('counts a correct answer after the budget as blank in every skill', () => {
    expect(measureEvidence(completeDrillAt(240.1))).toEqual([
      { skillKey: 'DM.accuracy', rawValue: 75, count: 4 },
      { skillKey: 'pace', rawValue: 25, count: 4 },
      { skillKey: 'triage', rawValue: 75, count: 4 },
    ]);
  });
});

test.each([
  ['in progress', 'inProgress', []],
  ['abandoned', 'abandoned', [abandonSession()]],
  [
    'reopened and then completed',
    'completed',
    [
      abandonSession(),
      state => reopenSession(state, 1, START_MS),
      endSection(0),
    ],
  ],
])('a session that is %s gives no evidence', (_, status, steps) => {
  const state = playTenQuestionMock([selectAnswer('correct'), ...steps]);
  expect(state.session.status).toBe(status);
  expect(measureEvidence(state)).toEqual([]);
});
