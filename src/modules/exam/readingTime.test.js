import { createQuestions } from '../../../test/support/questionFixtures';
import {
  applySteps,
  combineSteps,
  goToNext,
  goToPrevious,
  goToQuestion,
  selectAnswer,
  startMock,
  toggleFlag,
  waitSeconds,
} from '../../../test/support/sessionFixtures';
import { bundledContent, CATALOGUE } from '../../content';
import { getInitialTargets } from './readingTime';
import { getQuestionIds } from './selectors';

/** Two passages of three questions. Each takes 30 s to read, and each question 20 s of work. */
const QUESTIONS = createQuestions('vr', 6, {
  sectionId: 'VR',
  questionsPerStimulus: 3,
  targetSeconds: 20,
  readingSeconds: 30,
});

const guessAndFlag = combineSteps(
  waitSeconds(2),
  selectAnswer('wrong'),
  toggleFlag(),
  goToNext(),
);
const getTargets = items => items.map(item => item.targetSeconds);

function playSection(steps, options) {
  const state = startMock(
    [{ questions: QUESTIONS, durationSeconds: 600 }],
    options,
  );
  return applySteps(state, steps).responses;
}

test.each([
  [1, [50, 20, 20, 50, 20, 20]],
  [1.5, [75, 30, 30, 75, 30, 30]],
])(
  'at ×%d, the first question on each passage starts with its reading time',
  (timeMultiplier, expected) => {
    expect(getTargets(playSection([], { timeMultiplier }))).toEqual(expected);
  },
);

test('a drill that starts in the middle of a passage has time to read it', () => {
  expect(getInitialTargets(QUESTIONS.slice(1, 5))).toEqual([50, 20, 50, 20]);
});

test.each([
  ['a quick skip', [20, 50, 20], [waitSeconds(14.9), goToNext()]],
  [
    'a skip after half of the reading time',
    [50, 20, 20],
    [waitSeconds(15), goToNext()],
  ],
  ['a jump to the third question', [20, 20, 50], [goToQuestion(2)]],
  ['a jump to another passage', [50, 20, 20], [goToQuestion(3)]],
  ['a guess and a flag', [20, 50, 20], [guessAndFlag]],
  [
    'a guess without a flag',
    [20, 50, 20],
    [waitSeconds(2), selectAnswer('wrong'), goToNext()],
  ],
  [
    'a quick answer that is no guess',
    [50, 20, 20],
    [waitSeconds(10), selectAnswer('correct'), goToNext()],
  ],
  [
    'parking the passage and returning',
    [50, 20, 20],
    [...Array(3).fill(guessAndFlag), goToQuestion(0)],
  ],
  [
    'a skip, work on the second question, and a return',
    [20, 50, 20],
    [goToNext(), waitSeconds(45), selectAnswer('correct'), goToPrevious()],
  ],
])(
  'after %s, the targets of the first passage are %j',
  (_, expected, steps) => {
    expect(getTargets(playSection(steps))).toEqual([...expected, 50, 20, 20]);
  },
);

test('a bundled paper starts with the targets that its bank files give', async () => {
  const questions = await bundledContent.loadQuestions(
    getQuestionIds(CATALOGUE.mocks[0]),
  );
  expect(getInitialTargets(questions)).toEqual(getTargets(questions));
});
