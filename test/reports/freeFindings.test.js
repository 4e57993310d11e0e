// One worked paper for each kind of finding in a free user's report.
import { buildCoaching } from '../../src/modules/findings/coaching';
import { describeFinding } from '../../src/screens/Report/wording/finding';
import {
  abandonSession,
  createOutcome,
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

const getCoaching = record => buildCoaching(createOutcome(record), false);
const getFindingText = record => describeFinding(getCoaching(record).finding);
const getPaperFindingText = sections => getFindingText(completePaper(sections));

test('expired sections are named, with their blanks and the lowest score', () => {
  expect(
    getPaperFindingText({
      VR: SLOW_SECTION,
      DM: fillSection(repeatAttempt(5, WRONG)),
      QR: SLOW_SECTION,
    }),
  ).toEqual([
    'You ran out of time in VR and QR, with 6 questions blank.',
    'Your lowest section was Decision Making, at 5 of 10.',
  ]);
});

test('the one expired section is not named again as the lowest', () => {
  expect(getPaperFindingText({ VR: SLOW_SECTION, DM: fillSection() })[1]).toBe(
    'It was your lowest section, at 7 of 10.',
  );
});

test.each([
  [
    'You fell 2\u00a0minutes behind in Verbal Reasoning, but still answered every question there.',
    fillSection(repeatAttempt(3, { ...WRONG, seconds: 94 }), { seconds: 35 }),
  ],
  [
    // 24 s behind, which misses a checkpoint, so the sentence must not praise the pace.
    'You finished Verbal Reasoning in time.',
    fillSection(repeatAttempt(3, { ...WRONG, seconds: 62 })),
  ],
  [
    'You finished Verbal Reasoning with plenty of time to spare.',
    fillSection([WRONG, WRONG], { seconds: 30 }),
  ],
  [
    'You scored 6 of 10 in Verbal Reasoning, and ended it with 4\u00a0minutes left.',
    fillSection(repeatAttempt(4, RUSHED)),
  ],
  [
    'You ended Verbal Reasoning with about 4\u00a0minutes left and 3 questions blank.',
    fillSection(repeatAttempt(3, SKIPPED)),
  ],
  ['A very strong paper: you dropped only 1 mark.', fillSection([WRONG])],
  ['Full marks, and inside the time.', fillSection()],
])('a one-section paper can lead with "%s"', (expected, section) => {
  expect(getPaperFindingText({ VR: section })[0]).toBe(expected);
});

test.each([
  ['You stopped after 5 answers.', abandonSession()],
  [
    'Verbal Reasoning ran out of time while you were away, with 5 questions blank.',
    leaveForSeconds(600),
  ],
])('an interrupted paper leads with "%s"', (expected, lastStep) => {
  const record = playVerbalPaper([...Array(5).fill(answerAfter(50)), lastStep]);
  expect(getFindingText(record)[0]).toBe(expected);
});

test.each([
  ['with 90% of its marks', 3, 1],
  ['that is level with the best', 8, 7],
])('a section %s is not called the lowest', (_, vrWrongCount, dmWrongCount) => {
  const createSection = wrongCount => [
    ...repeatAttempt(wrongCount, {
      seconds: 16,
      targetSeconds: 20,
      outcome: 'wrong',
    }),
    ...repeatAttempt(30 - wrongCount, { seconds: 16, targetSeconds: 20 }),
  ];
  expect(
    getPaperFindingText({
      VR: createSection(vrWrongCount),
      DM: createSection(dmWrongCount),
    }),
  ).toEqual(['You finished VR and DM in time.', undefined]);
});

test('papers with the same score and curve read the same, whatever lost the marks', () => {
  const createPaper = (quickAttempt, workedAttempt) =>
    completePaper({
      VR: fillSection([
        ...repeatAttempt(3, quickAttempt),
        ...repeatAttempt(3, workedAttempt),
      ]),
    });
  const [planned, rushed, inaccurate] = [
    createPaper(PARKED, RIGHT),
    createPaper({ seconds: 5, outcome: 'wrong' }, RIGHT),
    createPaper({ seconds: 5 }, WRONG),
  ].map(getCoaching);
  expect([rushed, inaccurate]).toEqual([planned, planned]);
});
