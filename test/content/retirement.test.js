import {
  checkLockCoverage,
  checkReleasedIds,
  extendLock,
} from '../../scripts/content/checks/releasedIds';
import { checkReferences } from '../../scripts/content/checks/structure';
import { moveToRetired } from '../../scripts/content/retirement';
import { createStimulus, getIds } from '../support/questionFixtures';
import { createSizedSet } from './fixtures';

describe('moveToRetired', () => {
  const set = createSizedSet('sample', 'DM', [2, 1]);

  test('moves a question with the stimulus that it alone uses', () => {
    const { served, retired } = moveToRetired(['sample-3'], set);
    expect(served).toEqual({
      ...set,
      stimuli: [set.stimuli[0]],
      questions: set.questions.slice(0, 2),
    });
    expect(retired).toEqual({
      ...set,
      stimuli: [set.stimuli[1]],
      questions: [set.questions[2]],
    });
  });

  test('copies a stimulus that a served question still uses', () => {
    const { served, retired } = moveToRetired(['sample-1'], set);
    expect(served.stimuli).toEqual(set.stimuli);
    expect(retired.stimuli).toEqual([set.stimuli[0]]);
  });

  test('adds to an earlier retirement without a second copy of the stimulus', () => {
    const first = moveToRetired(['sample-1'], set);
    const { retired } = moveToRetired(
      ['sample-2'],
      first.served,
      first.retired,
    );
    expect(getIds(retired.questions)).toEqual(['sample-1', 'sample-2']);
    expect(getIds(retired.stimuli)).toEqual(['sample-s1']);
  });

  test('keeps both versions of a stimulus that was edited between retirements', () => {
    const first = moveToRetired(['sample-1'], set);
    const editedStimulus = createStimulus('sample-s1', 'New text.');
    const { retired } = moveToRetired(
      ['sample-2'],
      { ...first.served, stimuli: [editedStimulus] },
      first.retired,
    );
    expect(retired.stimuli.map(({ blocks }) => blocks)).toEqual([
      set.stimuli[0].blocks,
      editedStimulus.blocks,
    ]);
    expect(checkReferences(retired)).toEqual([]);
  });
});

describe('the released-ids lock', () => {
  const createSet = fields => createSizedSet('sample', 'DM', [1], fields);
  const lock = extendLock({}, [createSet()]);
  const changeError = expect.stringContaining(
    'sample-1: options or key changed after release',
  );

  test('passes a served question whose other fields were corrected', () => {
    const set = createSet({
      stem: 'New?',
      explanation: 'New.',
      targetSeconds: 45,
      type: 'venn',
    });
    expect(checkReleasedIds(lock, [set], [])).toEqual([]);
  });

  test('passes a retired question', () => {
    expect(checkReleasedIds(lock, [], [createSet()])).toEqual([]);
  });

  test('reports a deleted question', () => {
    expect(checkReleasedIds(lock, [], [])).toEqual([
      'sample-1: released question is neither served nor retired',
    ]);
  });

  test('reports a retired id that is served again', () => {
    expect(checkReleasedIds(lock, [createSet()], [createSet()])).toEqual([
      'sample-1: released id is used by 2 questions',
    ]);
  });

  test.each([
    ['a changed key', { correct: [0] }],
    ['reordered options', { options: ['West', 'South', 'East', 'North'] }],
  ])('reports %s', (_, fields) => {
    expect(checkReleasedIds(lock, [createSet(fields)], [])).toEqual([
      changeError,
    ]);
  });

  test('reports a changed key in a retired question', () => {
    expect(checkReleasedIds(lock, [], [createSet({ correct: [0] })])).toEqual([
      changeError,
    ]);
  });

  test('reports a served question that is not locked', () => {
    expect(
      checkLockCoverage(lock, [createSizedSet('sample', 'DM', [1, 1])]),
    ).toEqual([expect.stringContaining('sample-2: not locked')]);
  });

  test('is extended without changing an existing entry', () => {
    const set = createSizedSet('sample', 'DM', [1, 1], { correct: [0] });
    expect(extendLock(lock, [set])).toEqual({
      ...lock,
      'sample-2': expect.any(String),
    });
  });
});
