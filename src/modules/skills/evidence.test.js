import {
  BLANK,
  CORRECT,
  findEvidence,
  measureMock,
  playTenQuestionMock,
  WRONG,
} from '../../../test/support/evidenceFixtures';
import { createQuestions } from '../../../test/support/questionFixtures';
import {
  abandonSession,
  applySteps,
  completeDrill,
  completeMock,
  endSection,
  endSessionNow,
  goToNext,
  repeatAttempt,
  selectAnswer,
  sendTriage,
  START_MS,
  startDrill,
  waitSeconds,
} from '../../../test/support/sessionFixtures';
import { reopenSession } from '../exam/lifecycle';
import { measureEvidence } from './evidence';

// Every question has a 60 s target. An attempt takes 40 s unless it says otherwise.
const RUSHED = { outcome: 'wrong', seconds: 20 };
const PARKED_GUESS = { outcome: 'wrong', seconds: 3, firstAction: 'flag' };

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
    ['three parked guesses', 100, repeatAttempt(3, PARKED_GUESS)],
    [
      'four flagged guesses, one over the allowance',
      70,
      repeatAttempt(4, PARKED_GUESS),
    ],
    ['one flagged blank', 70, [{ ...BLANK, firstAction: 'flag' }]],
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

  test('is not updated without a guess', () => {
    expect(measureMock('guess', [CORRECT, RUSHED, BLANK])).toBeUndefined();
  });

  test('leaves out answers that were worked late', () => {
    const state = completeMock(
      { DM: [PARKED_GUESS, { seconds: 90 }] },
      { durationSeconds: 100 },
    );
    expect(findEvidence(state, 'guess')).toMatchObject({
      rawValue: 100,
      count: 1,
    });
  });
});

test('the guess drill counts towards guess alone, repeats included', () => {
  const state = applySteps(
    startDrill('guess', createQuestions('dm', 4), {
      seenIds: ['dm-1', 'dm-2'],
    }),
    [...Array(3).fill(sendTriage('flag')), waitSeconds(144)],
  );
  expect(measureEvidence(state)).toEqual([
    { skillKey: 'guess', rawValue: 75, count: 4 },
  ]);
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

  test('a mock that is ended now counts only the questions that it displayed', () => {
    const state = playTenQuestionMock([
      selectAnswer('correct'),
      goToNext(),
      endSessionNow(),
    ]);
    expect(findEvidence(state, 'DM.accuracy')).toMatchObject({
      rawValue: 50,
      count: 2,
    });
  });
});

describe('a drill whose clock runs out on the ninth of eleven questions, the last a repeat', () => {
  const state = completeDrill('triage', [
    ...repeatAttempt(8),
    { seconds: 600 },
    {},
    { isRepeat: true },
  ]);

  test('counts only the displayed questions towards accuracy', () => {
    expect(findEvidence(state, 'DM.accuracy').count).toBe(9);
  });

  test('counts the unreached new question as a time loss for pace', () => {
    expect(findEvidence(state, 'pace')).toMatchObject({
      rawValue: 40,
      count: 10,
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
