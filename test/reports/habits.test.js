import {
  findCostliestHabit,
  RECENT_PAPER_COUNT,
} from '../../src/modules/findings/habits';
import { describeHabitVerdict } from '../../src/screens/TestDayPlan/wording';
import {
  completeDrill,
  repeatAttempt,
  summariseSessions,
} from '../support/sessionFixtures';
import {
  completePaper,
  fillSection,
  PARKED,
  RUSHED,
  SKIPPED,
  SLOW_SECTION,
  WRONG,
} from './papers';

/** A paper of 40 marks, which are all earned outside `sections`. */
function createPaper(sections, options) {
  const [VR, DM, QR, SJ] = Array(4).fill(fillSection());
  return completePaper({ VR, DM, QR, SJ, ...sections }, options);
}

const getVerdict = records =>
  findCostliestHabit(summariseSessions(records).recentHabitLosses);

const CLEAN_PAPER = createPaper();
const RUSHED_SECTION = fillSection(repeatAttempt(4, RUSHED));
const RUSHED_PAPER = createPaper({ QR: RUSHED_SECTION });

test.each([
  ['rushing', RUSHED_SECTION],
  ['slowPace', SLOW_SECTION],
  ['overstaying', fillSection(repeatAttempt(2, { ...WRONG, seconds: 200 }))],
  ['leavingBlanks', fillSection(repeatAttempt(3, SKIPPED))],
])('two papers show the habit %s', (habit, section) => {
  const paper = createPaper({ DM: section });
  expect(getVerdict([paper, paper])).toMatchObject({
    kind: 'repeated',
    habit,
    sectionId: 'DM',
  });
});

test('the habit that cost more marks is named', () => {
  const paper = createPaper({
    VR: fillSection([SKIPPED, SKIPPED]),
    QR: RUSHED_SECTION,
  });
  expect(getVerdict([paper, paper]).habit).toBe('rushing');
});

test('one short paper is too early to tell', () => {
  expect(getVerdict([RUSHED_PAPER])).toEqual({
    kind: 'tooEarly',
    paperCount: 1,
  });
});

test.each([
  ['worked errors', WRONG],
  ['parked guesses', PARKED],
])('%s are no habit', (_, attempt) => {
  const paper = createPaper({ DM: fillSection(repeatAttempt(3, attempt)) });
  expect(getVerdict([paper, paper]).kind).toBe('none');
});

test('a habit is forgotten once the recent papers are free of it', () => {
  const cleanPapers = Array(RECENT_PAPER_COUNT).fill(CLEAN_PAPER);
  expect(getVerdict([RUSHED_PAPER, RUSHED_PAPER, ...cleanPapers])).toEqual({
    kind: 'none',
    paperCount: RECENT_PAPER_COUNT,
  });
});

test('a paper of repeats is left out', () => {
  const seenIds = CLEAN_PAPER.responses.map(response => response.questionId);
  expect(getVerdict([createPaper({}, { seenIds })]).paperCount).toBe(0);
});

test('a drill is left out', () => {
  const drill = completeDrill('pack', RUSHED_SECTION);
  expect(getVerdict([drill]).paperCount).toBe(0);
});

test.each([
  [
    [RUSHED_PAPER, CLEAN_PAPER],
    'Rushing cost you 4 marks in one Quantitative Reasoning section. It is too early to call that a habit.',
  ],
  [
    [RUSHED_PAPER, RUSHED_PAPER],
    'Rushing cost you 8 marks in 2 recent papers, all of them in Quantitative Reasoning.',
  ],
  [
    [RUSHED_PAPER, createPaper({ VR: fillSection([RUSHED]) })],
    'Rushing cost you 5 marks in 2 recent papers, 4 of them in Quantitative Reasoning.',
  ],
])('wording %#', (papers, expected) => {
  expect(describeHabitVerdict(getVerdict(papers))[1]).toBe(expected);
});
