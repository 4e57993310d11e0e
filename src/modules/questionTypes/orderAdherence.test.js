import { createQuestion } from '../../../test/support/questionFixtures';
import {
  applySteps,
  combineSteps,
  endSection,
  goToNext,
  goToQuestion,
  selectAnswer,
  startMock,
  toggleFlag,
  waitSeconds,
} from '../../../test/support/sessionFixtures';
import {
  createTypeAttempts,
  createTypeRecords,
} from '../../../test/support/typeFixtures';
import { getTypeSectionId } from '../../content/questionTypes';
import { gradeSession } from '../exam/grading';
import { measureOrderAdherence } from './orderAdherence';

const solve = combineSteps(waitSeconds(50), selectAnswer('correct'));
const solveAndGoOn = combineSteps(solve, goToNext());
const guessAndFlag = combineSteps(
  waitSeconds(4),
  selectAnswer('wrong'),
  toggleFlag(),
  goToNext(),
);
const skip = combineSteps(waitSeconds(4), goToNext());

const createRecords = (lastType, firstType) =>
  createTypeRecords(
    createTypeAttempts(lastType, 2, 20),
    createTypeAttempts(firstType, 18, 20),
  );

/** Plays one section of `questionFields` with `steps`. */
function measureAdherence(recordsBefore, questionFields, steps) {
  const questions = questionFields.map((fields, index) =>
    createQuestion({
      id: `paper-${index}`,
      stimulusId: `paper-s${index}`,
      sectionId: getTypeSectionId(fields.type),
      ...fields,
    }),
  );
  const record = applySteps(startMock([{ questions, durationSeconds: 1000 }]), [
    ...steps,
    endSection(0),
  ]);
  return measureOrderAdherence(recordsBefore, gradeSession(record));
}

describe('with puzzles last, on a Venn, two puzzles and a Venn', () => {
  const records = createRecords('puzzle', 'venn');
  const paper = ['venn', 'puzzle', 'puzzle', 'venn'].map(type => ({ type }));

  test.each([
    [
      'guessing, flagging and coming back',
      [
        solveAndGoOn,
        guessAndFlag,
        guessAndFlag,
        solve,
        goToQuestion(1),
        solveAndGoOn,
        solve,
      ],
      { verdict: 'followed', postponedCount: 2, blankCount: 0 },
    ],
    [
      'jumping over them with the navigator',
      [solve, goToQuestion(3), solve, goToQuestion(1), solveAndGoOn, solve],
      { verdict: 'followed', postponedCount: 2 },
    ],
    [
      'skipping them without a guess',
      [solveAndGoOn, skip, skip, solve],
      { verdict: 'followed', blankCount: 2 },
    ],
    [
      'parking one and working the other',
      [solveAndGoOn, guessAndFlag, solveAndGoOn, solve],
      {
        verdict: 'partlyFollowed',
        postponedCount: 1,
        workedInTurn: { count: 1 },
      },
    ],
    [
      'working straight through',
      Array(4).fill(solveAndGoOn),
      {
        verdict: 'notFollowed',
        workedInTurn: { count: 2, secondsSpent: 100, marks: 2 },
        hasTimingLoss: false,
      },
    ],
    [
      'flagging them only after working on them',
      [
        solveAndGoOn,
        waitSeconds(60),
        guessAndFlag,
        waitSeconds(60),
        guessAndFlag,
        solve,
      ],
      { verdict: 'notFollowed' },
    ],
    [
      'running out of time on the first',
      [solveAndGoOn, waitSeconds(950)],
      {
        verdict: 'notFollowed',
        workedInTurn: { count: 1 },
        hasTimingLoss: true,
      },
    ],
  ])('%s', (_, steps, expected) => {
    expect(measureAdherence(records, paper, steps)).toMatchObject([
      { sectionId: 'DM', questionType: 'puzzle', ...expected },
    ]);
  });

  test.each([
    ['the puzzles were never reached', [solve]],
    [
      'they were rushed without a flag',
      Array(4).fill(
        combineSteps(waitSeconds(10), selectAnswer('wrong'), goToNext()),
      ),
    ],
  ])('there is no verdict if %s', (_, steps) => {
    expect(measureAdherence(records, paper, steps)).toEqual([]);
  });

  test('there is no verdict if the puzzles came last anyway', () => {
    expect(
      measureAdherence(records, paper.slice(0, 3), Array(3).fill(solveAndGoOn)),
    ).toEqual([]);
  });

  test('there is no verdict if no order held when the mock began', () => {
    expect(measureAdherence({}, paper, Array(4).fill(solveAndGoOn))).toEqual(
      [],
    );
  });
});

describe('on passages that take 80 s to read', () => {
  const readPassage = waitSeconds(80);
  const createPassage = (stimulusId, ...types) =>
    types.map(type => ({ type, stimulusId, readingSeconds: 80 }));

  test('reading the passage before parking its first question follows the order', () => {
    expect(
      measureAdherence(
        createRecords('inference', 'detail'),
        createPassage('first', 'inference', 'detail'),
        [readPassage, guessAndFlag, solve],
      ),
    ).toMatchObject([{ verdict: 'followed' }]);
  });

  test('a question that ends its passage need not wait for later passages', () => {
    expect(
      measureAdherence(
        createRecords('inference', 'detail'),
        [
          ...createPassage('first', 'detail', 'inference'),
          ...createPassage('second', 'detail', 'detail'),
        ],
        Array(4).fill(solveAndGoOn),
      ),
    ).toEqual([]);
  });

  test('a whole passage of the last type should wait for later passages', () => {
    expect(
      measureAdherence(
        createRecords('true-false', 'detail'),
        [
          ...createPassage('first', 'true-false', 'true-false'),
          ...createPassage('second', 'detail', 'detail'),
        ],
        [readPassage, ...Array(4).fill(solveAndGoOn)],
      ),
    ).toMatchObject([{ verdict: 'notFollowed', workedInTurn: { count: 2 } }]);
  });
});
