import {
  BLANK,
  CORRECT,
  findEvidence,
  measureMock,
  playTenQuestionMock,
  WRONG,
} from '../../../test/support/evidenceFixtures';
import {
  combineSteps,
  completeDrill,
  completeMock,
  endSessionNow,
  goToNext,
  goToQuestion,
  leaveForSeconds,
  repeatAttempt,
  selectAnswer,
} from '../../../test/support/sessionFixtures';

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

  test('takes its value from every charted question, and its count from the new ones', () => {
    expect(
      measureMock('fatigue', [
        ...repeatAttempt(3),
        { ...WRONG, isRepeat: true },
      ]),
    ).toMatchObject({ rawValue: 0, count: 3 });
  });

  test('is measured by the stamina drill', () => {
    const state = completeDrill('stamina', [...repeatAttempt(3), WRONG]);
    expect(findEvidence(state, 'fatigue')).toMatchObject({
      rawValue: 0,
      count: 4,
    });
  });

  const answerQuestions = count =>
    Array(count).fill(combineSteps(selectAnswer('correct'), goToNext()));

  test.each([
    ['three questions', completeMock({ DM: repeatAttempt(3) })],
    [
      'a section paper',
      completeMock({ DM: repeatAttempt(4) }, { type: 'section' }),
    ],
    ['a pack drill', completeDrill('pack', repeatAttempt(4))],
    ['a triage drill', completeDrill('triage', repeatAttempt(4))],
    ['a blank paper', completeMock({ DM: repeatAttempt(4, BLANK) })],
    [
      'a paper whose first quarter is blank',
      completeMock({ DM: [BLANK, ...repeatAttempt(3)] }),
    ],
    [
      'a mock that was ended early',
      playTenQuestionMock([...answerQuestions(10), endSessionNow()]),
    ],
    [
      'a mock that expired, unfinished, while the user was away',
      playTenQuestionMock([
        ...answerQuestions(3),
        goToQuestion(5),
        ...answerQuestions(5),
        leaveForSeconds(600),
      ]),
    ],
  ])('is not measured by %s', (_, state) => {
    expect(findEvidence(state, 'pace')).toBeDefined();
    expect(findEvidence(state, 'fatigue')).toBeUndefined();
  });

  test('is measured by a mock that expired while away after its last answer', () => {
    const state = playTenQuestionMock([
      ...answerQuestions(10),
      leaveForSeconds(600),
    ]);
    expect(findEvidence(state, 'fatigue')).toMatchObject({
      rawValue: 100,
      count: 10,
    });
  });
});
