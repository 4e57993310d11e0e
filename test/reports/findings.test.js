// One worked paper for each kind of finding in the full report.
import { buildCoaching } from '../../src/modules/findings/coaching';
import { describeFinding } from '../../src/screens/Report/wording/finding';
import {
  createOutcome,
  endSessionNow,
  leaveForSeconds,
  repeatAttempt,
} from '../support/sessionFixtures';
import {
  answerAfter,
  completePaper,
  fillSection,
  PARKED,
  playVerbalPaper,
  RIGHT,
  RUSHED,
  SKIPPED,
  SLOW_SECTION,
  WRONG,
} from './papers';

function getFindingText(record) {
  return describeFinding(buildCoaching(createOutcome(record), true).finding);
}

const getPaperFindingText = sections => getFindingText(completePaper(sections));

describe('a paper with nothing to diagnose', () => {
  test('no answers are not read as a lack of time or ability', () => {
    expect(getPaperFindingText({ VR: fillSection([], SKIPPED) })[0]).toBe(
      'You gave no answers, so this score says nothing about what you can do.',
    );
  });

  test('the question on screen when the user stopped is not read as a time loss', () => {
    const record = playVerbalPaper([
      ...Array(6).fill(answerAfter(50)),
      endSessionNow(),
    ]);
    expect(getFindingText(record)[0]).toBe('You stopped after 6 answers.');
  });

  test('full marks with seconds to spare name no weakness', () => {
    const section = fillSection([], { seconds: 59 });
    expect(getPaperFindingText({ VR: section, DM: section })).toEqual([
      'Full marks, and inside the time.',
      'There is nothing to fix in this paper.',
    ]);
  });

  test('full marks on repeats are put down to memory', () => {
    expect(
      getPaperFindingText({ VR: fillSection([], { isRepeat: true }) })[0],
    ).toBe('A high score, but on questions that you had seen before.');
  });

  test('two lost marks of twenty are no pattern', () => {
    expect(
      getPaperFindingText({
        VR: fillSection([WRONG]),
        DM: fillSection([RUSHED]),
      }),
    ).toEqual([
      'A very strong paper: you dropped only 2 marks.',
      'That is too little to show a pattern, so check what you missed and carry on as you are.',
    ]);
  });

  test('a blank in a very strong paper is still named', () => {
    expect(getPaperFindingText({ VR: fillSection([SKIPPED]) })[1]).toBe(
      'You left 1 question blank, so keep a few seconds at the end for a guess.',
    );
  });
});

describe('three planned guesses and seven right answers', () => {
  const getTriageText = seconds =>
    getPaperFindingText({
      VR: fillSection(repeatAttempt(3, PARKED), { seconds }),
    });

  test('are good triage, not rushing', () => {
    expect(getTriageText(78)).toEqual([
      'Good triage: you left nothing blank, and you lost marks only on questions that you chose to park.',
      'A quicker method would buy you more time for them.',
    ]);
  });

  test('with 165 s unused, bring the advice to go back', () => {
    expect(getTriageText(60)[1]).toBe(
      'You ended Verbal Reasoning with about 3\u00a0minutes left, so next time use that to go back.',
    );
  });
});

describe('marks lost to time', () => {
  const createPuzzle = outcome => ({ type: 'puzzle', seconds: 180, outcome });

  test('time sinks of one type are named by that type', () => {
    const puzzles = ['wrong', 'correct', 'wrong'].map(createPuzzle);
    expect(
      getPaperFindingText({ DM: fillSection(puzzles, { seconds: 25 }) }),
    ).toEqual([
      'Three logic puzzles took 9\u00a0minutes and earned 1 mark.',
      'The clock ran out with 5 Decision Making questions blank.',
    ]);
  });

  test('time sinks that earned their marks are told by their overrun', () => {
    const puzzles = repeatAttempt(3, createPuzzle('correct'));
    expect(
      getPaperFindingText({ DM: fillSection(puzzles, { seconds: 25 }) })[0],
    ).toBe('Three logic puzzles ran 6\u00a0minutes over target.');
  });

  test('a single time sink is named by its number', () => {
    expect(
      getPaperFindingText({
        QR: fillSection([RIGHT, { ...WRONG, seconds: 360 }]),
      }),
    ).toEqual([
      'Quantitative Reasoning question 2 took 6\u00a0minutes and earned nothing.',
      'The clock ran out with 5 questions blank.',
    ]);
  });

  test('a time sink that earned its mark is left out if those that did not explain the overrun', () => {
    const sinks = [
      { type: 'venn', seconds: 100 },
      { ...WRONG, type: 'puzzle', seconds: 300 },
    ];
    expect(getPaperFindingText({ DM: fillSection(sinks) })[0]).toBe(
      'Decision Making question 2 took 5\u00a0minutes and earned nothing.',
    );
  });

  test('an even overrun is told as time an answer, with the other sections that expired', () => {
    expect(
      getPaperFindingText({
        VR: SLOW_SECTION,
        DM: fillSection(),
        QR: SLOW_SECTION,
      }),
    ).toEqual([
      'In Verbal Reasoning you took 80\u00a0seconds an answer, against a target of 60.',
      'The clock ran out with 3 questions blank, and it ran out in QR too.',
    ]);
  });

  test('wrong answers in the final 10% are put down to the clock', () => {
    const section = fillSection(repeatAttempt(7, { seconds: 80 }), {
      ...WRONG,
      seconds: 5,
    });
    expect(getPaperFindingText({ VR: section })[1]).toBe(
      'You lost 3 marks on answers given as the clock ran down.',
    );
  });

  test('an expiry with more last-minute errors than blanks names both', () => {
    const section = fillSection([
      ...repeatAttempt(6, { seconds: 95 }),
      ...repeatAttempt(3, { ...WRONG, seconds: 5 }),
    ]);
    expect(getPaperFindingText({ VR: section })[1]).toBe(
      'You lost 3 marks on answers given as the clock ran down, and left 1 Verbal Reasoning question blank.',
    );
  });

  test('skips that were never answered teach guessing first', () => {
    const section = [
      ...repeatAttempt(3, SKIPPED),
      ...repeatAttempt(9, { seconds: 62 }),
    ];
    expect(getPaperFindingText({ VR: section })).toEqual([
      'You skipped 3 Verbal Reasoning questions without a guess, and never answered them.',
      'Guess first, then flag and move on: a wrong answer costs no more than a blank.',
    ]);
  });

  test('blanks that were skipped are not put down to slow answers', () => {
    const section = fillSection(repeatAttempt(3, SKIPPED), { seconds: 80 });
    expect(getPaperFindingText({ VR: section })[0]).toMatch(/^You skipped 3 /);
  });

  test.each([
    [
      62,
      'In Verbal Reasoning you took 62\u00a0seconds an answer, against a target of 60.',
    ],
    [59, 'You ran short of time in Verbal Reasoning.'],
  ])('an expiry at %d s an answer blames no question', (seconds, expected) => {
    const section = repeatAttempt(12, { seconds });
    expect(getPaperFindingText({ VR: section })[0]).toBe(expected);
  });

  test('blanks in a section that was ended with time left are not called a lack of time', () => {
    expect(
      getPaperFindingText({ VR: fillSection(repeatAttempt(3, SKIPPED)) })[0],
    ).toBe(
      'You ended Verbal Reasoning with about 4\u00a0minutes left and 3 questions blank.',
    );
  });

  test('an expiry while the user was away is not called slowness', () => {
    const record = playVerbalPaper([
      ...Array(4).fill(answerAfter(80)),
      leaveForSeconds(600),
    ]);
    expect(getFindingText(record)[0]).toBe(
      'Verbal Reasoning ran out of time while you were away, with 6 questions blank.',
    );
  });
});

describe('marks lost to rushing', () => {
  test('with time left, the cost and the time are those of every rushed section', () => {
    expect(
      getPaperFindingText({
        VR: fillSection([RUSHED]),
        DM: fillSection(repeatAttempt(4, RUSHED)),
        QR: fillSection(),
      }),
    ).toEqual([
      'Five rushed answers cost you 5 marks.',
      'You had time to slow down: you ended VR and DM early, with about 6\u00a0minutes unused in all.',
    ]);
  });

  test('with no time left, their time is given against the target', () => {
    expect(
      getPaperFindingText({
        VR: fillSection(repeatAttempt(3, RUSHED), { seconds: 73 }),
      }),
    ).toEqual([
      'Three rushed answers cost you 3 marks.',
      'On those you took 15\u00a0seconds an answer, against a target of 60.',
    ]);
  });

  test('in a section that still expired, the advice is to park, not to slow down', () => {
    const section = fillSection(repeatAttempt(4, RUSHED), { seconds: 100 });
    expect(getPaperFindingText({ VR: section })[1]).toBe(
      'The clock still ran out in Verbal Reasoning, so save time by parking the long questions, not by hurrying the rest.',
    );
  });

  test('after a slow start, they are told as catching up', () => {
    const section = fillSection([
      ...repeatAttempt(3, { seconds: 94 }),
      ...repeatAttempt(3, RUSHED),
    ]);
    expect(getPaperFindingText({ VR: section })).toEqual([
      'You fell 2\u00a0minutes behind in Verbal Reasoning, and hurried to catch up.',
      'Three rushed answers cost you 3 marks in this paper.',
    ]);
  });

  test('flagged guesses beyond the parking allowance are not good triage', () => {
    expect(
      getPaperFindingText({ VR: fillSection(repeatAttempt(8, PARKED)) })[0],
    ).toBe('You flagged or skipped 8 of the 10 Verbal Reasoning questions.');
  });
});

describe('marks lost to accuracy', () => {
  test('a type that holds most of a section’s errors is named', () => {
    expect(
      getPaperFindingText({
        VR: fillSection([WRONG]),
        DM: fillSection([
          ...repeatAttempt(3, { ...WRONG, type: 'venn' }),
          WRONG,
        ]),
      }),
    ).toEqual([
      'Decision Making was your lowest section, at 6 of 10.',
      'Venn questions that you worked through cost 3 of the 4 marks that you lost there, so start with their method.',
    ]);
  });

  test('a type that makes up the whole section is not named', () => {
    expect(
      getPaperFindingText({ QR: fillSection(repeatAttempt(4, WRONG)) }),
    ).toEqual([
      'You scored 6 of 10 in Quantitative Reasoning.',
      'Method cost more than timing: all 4 marks that you lost there went on questions that you worked through.',
    ]);
  });

  test('an expiry is still named when errors cost more', () => {
    const section = fillSection(repeatAttempt(5, { ...WRONG, seconds: 70 }), {
      seconds: 70,
    });
    expect(getPaperFindingText({ VR: section })[0]).toBe(
      'You scored 3 of 10 in Verbal Reasoning, and ran out of time with 2 questions blank.',
    );
  });

  test('mostly half marks are told as near misses', () => {
    const nearMisses = repeatAttempt(6, {
      ...RIGHT,
      kind: 'rating',
      outcome: 'half',
    });
    expect(getPaperFindingText({ SJ: fillSection(nearMisses) })[1]).toBe(
      'You were often close: 6 answers that you worked through earned half marks.',
    );
  });

  test('the score of an unfinished section says that it is partial', () => {
    const record = playVerbalPaper([
      ...Array(3).fill(answerAfter(50, 'wrong')),
      ...Array(2).fill(answerAfter(50)),
      endSessionNow(),
    ]);
    expect(getFindingText(record)[0]).toBe(
      'You scored 2 of 6 in Verbal Reasoning before you stopped.',
    );
  });
});
