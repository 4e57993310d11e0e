// The sentences of the panels under the finding.
import { describeSessionStatus } from '../../src/config/sessionStatus';
import { gradeSession } from '../../src/modules/exam/grading';
import { buildCoaching } from '../../src/modules/findings/coaching';
import { hasFatigueChart } from '../../src/modules/findings/measurability';
import { listLongTimeSinks } from '../../src/modules/findings/questionGroups';
import { listReportedTimeSinks } from '../../src/modules/findings/timeFindings';
import { buildReport } from '../../src/modules/reports/report';
import {
  describeGuesses,
  describeMarksLost,
  describeParking,
  describePlannedLoss,
} from '../../src/screens/Report/wording/losses';
import { describeNextAction } from '../../src/screens/Report/wording/nextAction';
import {
  abandonSession,
  createOutcome,
  endClosingReview,
  endSection,
  endSessionNow,
  goToNext,
  goToQuestion,
  repeatAttempt,
  setVisibility,
  toggleFlag,
  waitSeconds,
} from '../support/sessionFixtures';
import {
  answerAfter,
  completePaper,
  fillSection,
  PARKED,
  playVerbalPaper,
  RUSHED,
  SKIPPED,
  SLOW_SECTION,
  WRONG,
} from './papers';

const createPaperOutcome = (sections, options) =>
  createOutcome(completePaper(sections, options));
const interruptPaper = lastStep =>
  createOutcome(playVerbalPaper([...Array(5).fill(answerAfter(50)), lastStep]));

describe('the lost marks', () => {
  test.each([
    ['You lost no marks.', [], []],
    ['You lost 2 marks.', [WRONG], []],
    ['You lost 1 mark in SJ, and none elsewhere.', [], [WRONG]],
    ['You lost 3 marks: 2 in VR and DM, and 1 in SJ.', [WRONG], [WRONG]],
  ])('can read "%s"', (expected, attempts, judgementAttempts) => {
    const section = fillSection(attempts);
    const outcome = createPaperOutcome({
      VR: section,
      DM: section,
      SJ: fillSection(judgementAttempts),
    });
    expect(describeMarksLost(outcome)).toBe(expected);
  });

  test.each([
    ['all planned', [PARKED, PARKED]],
    ['1 planned', [PARKED, RUSHED]],
    ['none planned', [{ ...PARKED, outcome: 'correct' }, RUSHED]],
    [null, [RUSHED]],
  ])('to rushing are qualified as %p', (expected, attempts) => {
    const report = buildReport(completePaper({ VR: fillSection(attempts) }));
    expect(describePlannedLoss(report, 'rushing')).toBe(expected);
  });
});

test.each([
  [
    'You parked 2 questions promptly, which is good triage. The planned loss of 2 marks does not count against your pace.',
    [PARKED, PARKED],
  ],
  [
    'You parked 1 question, but only after running well over the target.',
    [{ ...PARKED, seconds: 100 }],
  ],
  [
    'You flagged or skipped 8 of the questions that you answered. About a quarter of a section can count as parked: here, 3. The planned loss of 3 marks does not count against your pace.',
    repeatAttempt(8, PARKED),
  ],
])('parking can read "%s"', (expected, attempts) => {
  expect(
    describeParking(createPaperOutcome({ VR: fillSection(attempts) })),
  ).toBe(expected);
});

describe('guess discipline', () => {
  const getGuessText = section =>
    describeGuesses(createPaperOutcome({ VR: section }));

  test('reads a worked answer in the final 10% as no time in reserve', () => {
    expect(getGuessText(fillSection([], { seconds: 59 }))).toBe(
      'You made no guesses. You left nothing blank. You finished 1 answer as the clock ran down, with no time in reserve.',
    );
  });

  test('does not call an instant answer in a perfect paper a guess', () => {
    expect(getGuessText(fillSection([{ seconds: 3 }]))).toBe(
      'You made no guesses. You left nothing blank.',
    );
  });

  test('leaves a worked-late answer out of the guesses that it counts', () => {
    expect(
      getGuessText(fillSection([PARKED, PARKED], { seconds: 70 })),
    ).toMatch(
      /^You planned both guesses that you made\..* no time in reserve\.$/,
    );
  });

  test('accounts for flagged guesses that took a quarter of their target', () => {
    expect(
      getGuessText(fillSection(repeatAttempt(2, { ...PARKED, seconds: 15 }))),
    ).toMatch(
      /^You made no unplanned guesses\. You parked 2 questions after a short look, but only a near-instant answer counts/,
    );
  });

  test('does not discourage guessing as the clock runs out', () => {
    const section = fillSection(repeatAttempt(7, { seconds: 80 }), {
      ...WRONG,
      seconds: 5,
    });
    expect(getGuessText(section)).toContain(
      'A last-minute guess still beats a blank.',
    );
  });

  test('counts unplanned guesses and blanks', () => {
    expect(
      getGuessText(
        fillSection([PARKED, { seconds: 3 }, { seconds: 3 }, SKIPPED]),
      ),
    ).toBe(
      'You planned 1 of the 3 guesses that you made. You left 1 question blank.',
    );
  });
});

describe('time sinks', () => {
  const listSinkNumbers = record =>
    listLongTimeSinks(gradeSession(record)).map(sink => sink.number);
  const parkAndReturn = answerCount => [
    toggleFlag(),
    goToNext(),
    ...Array(answerCount).fill(answerAfter(40)),
    goToQuestion(0),
    answerAfter(170),
  ];

  test('rank one that earned nothing above a longer one that earned its mark', () => {
    const section = fillSection(
      [{ seconds: 180 }, { ...WRONG, seconds: 100 }],
      { seconds: 30 },
    );
    expect(listSinkNumbers(completePaper({ VR: section }))).toEqual([2, 1]);
  });

  test('include the one that the finding names, below those that earned nothing', () => {
    const outcome = createPaperOutcome({
      VR: fillSection(repeatAttempt(3, { ...WRONG, seconds: 95 }), {
        seconds: 35,
      }),
      DM: fillSection([{ seconds: 400 }]),
    });
    const { finding } = buildCoaching(outcome, true);
    expect(
      listReportedTimeSinks(outcome.results, finding).map(
        sink => sink.response.questionId,
      ),
    ).toEqual(['vr-1', 'vr-2', 'dm-1']);
  });

  test('leave out a short question that overran by under 20 s', () => {
    expect(
      listSinkNumbers(
        completePaper({
          SJ: fillSection([{ seconds: 29, targetSeconds: 10 }]),
        }),
      ),
    ).toEqual([]);
  });

  test('leave out a return to a parked question in spare time', () => {
    expect(
      listSinkNumbers(playVerbalPaper([...parkAndReturn(9), endSection(0)])),
    ).toEqual([]);
  });

  test('include a return to a parked question that left others blank', () => {
    const record = playVerbalPaper([
      ...parkAndReturn(5),
      setVisibility('overview'),
      waitSeconds(600),
      endClosingReview(),
    ]);
    expect(listSinkNumbers(record)).toEqual([1]);
  });
});

test.each([
  [
    'a sprint that was played to the end',
    true,
    createPaperOutcome({ VR: fillSection() }),
  ],
  [
    'a section paper',
    false,
    createPaperOutcome({ VR: fillSection() }, { type: 'section' }),
  ],
  [
    'an empty sprint',
    false,
    createPaperOutcome({ VR: fillSection([], SKIPPED) }),
  ],
  ['a sprint that was ended early', false, interruptPaper(endSessionNow())],
  ['an abandoned sprint', false, interruptPaper(abandonSession())],
])('for %s, hasFatigueChart is %p', (_, expected, outcome) => {
  expect(hasFatigueChart(outcome)).toBe(expected);
});

describe('the next action', () => {
  function getActionText(sections) {
    const outcome = createPaperOutcome(sections);
    return describeNextAction(outcome, buildCoaching(outcome, true).finding);
  }

  const getReason = sections => getActionText(sections).split('. ')[0];
  const createErrors = types =>
    fillSection(types.map(type => ({ ...WRONG, type })));

  test('gives a loss that is all in one section only once', () => {
    expect(getReason({ VR: SLOW_SECTION, DM: fillSection() })).toBe(
      'Blanks cost you 3 marks in Verbal Reasoning',
    );
  });

  test('gives the paper’s loss, then the section’s part of it', () => {
    expect(
      getReason({
        VR: fillSection([RUSHED]),
        DM: fillSection(repeatAttempt(3, RUSHED)),
      }),
    ).toBe('Rushing cost you 4 marks, 3 of them in Decision Making');
  });

  test('names the type that lost most to accuracy', () => {
    expect(
      getActionText({ DM: createErrors(['venn', 'puzzle', 'puzzle']) }),
    ).toContain('Start with logic puzzles, which cost 2 marks');
  });

  test('does not say that a tied type cost most', () => {
    expect(
      getActionText({ DM: createErrors(['venn', 'puzzle', 'argument']) }),
    ).toContain('Start with Venn questions, which cost 1 mark:');
  });

  test('says why timing comes before a larger loss to accuracy', () => {
    const section = fillSection([RUSHED, WRONG, WRONG]);
    expect(getActionText({ VR: section, DM: section, QR: section })).toContain(
      'Accuracy cost more in all, but these are quicker to win back.',
    );
  });

  test('gives a tied type’s cost as a figure', () => {
    const mistakes = ['puzzle', 'venn', 'probability'].map(type => ({
      type,
      seconds: 50,
      outcome: 'wrong',
    }));
    const outcome = createPaperOutcome({ DM: fillSection(mistakes) });
    const { finding } = buildCoaching(outcome, true);
    expect(describeNextAction(outcome, finding)).toContain(
      'Start with logic puzzles, which cost 1 mark:',
    );
  });

  test('names no section in a one-section paper', () => {
    expect(getReason({ VR: SLOW_SECTION })).toBe('Blanks cost you 3 marks');
  });

  test('sets planned losses aside', () => {
    expect(
      getReason({ VR: fillSection([PARKED, ...repeatAttempt(3, RUSHED)]) }),
    ).toBe('Planned losses aside, rushing cost you 3 marks');
  });

  test('does not call planned guesses rushing', () => {
    expect(getReason({ VR: fillSection(repeatAttempt(3, PARKED)) })).toBe(
      'Parked questions cost you 3 marks',
    );
  });

  test('blames no habit for an empty paper', () => {
    expect(getReason({ VR: fillSection([], SKIPPED) })).toMatch(
      /^Start with something shorter/,
    );
  });

  test('names no weakness in a perfect paper', () => {
    expect(getReason({ VR: fillSection() })).toBe('You lost no marks');
  });
});

test.each([
  [
    'You ended this mock early. The score covers 6 of its 10 questions. What you saw counts towards your skills. Readiness needs a mock that you finish.',
    endSessionNow(),
  ],
  [
    'This mock was left unfinished, so it does not count towards your skills or readiness. The score covers 6 of its 10 questions.',
    abandonSession(),
  ],
])('an interrupted paper’s notice can read "%s"', (expected, lastStep) => {
  expect(describeSessionStatus(interruptPaper(lastStep))).toBe(expected);
});
