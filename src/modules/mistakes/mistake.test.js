import { addDays, DAY_MS } from '../../utils/time';
import { applyRedo, findMistake } from './mistake';
import { getNote } from './notes';

const QUESTION = { questionId: 'dm-1', questionType: 'puzzle' };
const getDate = dayIndex => addDays('2027-03-01', dayIndex);

/**
 * Applies `[dayIndex, action]` steps to one question. An action is a session's outcome, "guess" for
 * a right guess, "save", "rightRedo" or "wrongRedo".
 */
function playSteps(steps) {
  const attempts = [];
  let note = getNote({}, QUESTION);
  let outcome = null;
  const getMistake = () => findMistake('dm-1', attempts, note);
  steps.forEach(([dayIndex, action], stepIndex) => {
    const time = {
      epochMs: dayIndex * DAY_MS + stepIndex,
      date: getDate(dayIndex),
    };
    if (action === 'save') {
      note = { ...note, savedAt: time };
    } else if (!action.endsWith('Redo')) {
      attempts.push({
        endedMs: time.epochMs,
        endedOn: time.date,
        outcome: action === 'guess' ? 'right' : action,
        wasGuess: action === 'guess',
      });
    } else if (getMistake()) {
      const redo = applyRedo(getMistake(), action === 'rightRedo', time);
      note = { ...note, ...redo.changes };
      outcome = redo.outcome;
    }
  });
  return { mistake: getMistake(), attempts, note, outcome };
}

test.each(['wrong', 'half', 'blank', 'save'])(
  'after "%s", the question is due the next day',
  action => {
    expect(playSteps([[0, action]]).mistake.dueDate).toBe(getDate(1));
  },
);

test.each(['right', 'guess'])('"%s" alone is no mistake', action => {
  expect(playSteps([[0, action]]).mistake).toBeNull();
});

describe('after a wrong answer on day 0', () => {
  const playAfterLoss = (...steps) => playSteps([[0, 'wrong'], ...steps]);

  test('a right redo is due again a week after it', () => {
    expect(playAfterLoss([3, 'rightRedo'])).toMatchObject({
      outcome: 'advanced',
      mistake: { dueDate: getDate(10), rightCount: 1 },
    });
  });

  test('two right redos clear it', () => {
    expect(playAfterLoss([1, 'rightRedo'], [8, 'rightRedo'])).toMatchObject({
      outcome: 'cleared',
      mistake: null,
    });
  });

  test('a wrong redo restarts the count', () => {
    expect(playAfterLoss([1, 'rightRedo'], [8, 'wrongRedo'])).toMatchObject({
      outcome: 'restarted',
      mistake: { dueDate: getDate(9), rightCount: 0 },
    });
  });

  test.each(['rightRedo', 'wrongRedo'])(
    'an early %s changes nothing',
    action => {
      expect(playAfterLoss([1, 'rightRedo'], [7, action])).toMatchObject({
        outcome: 'early',
        mistake: playAfterLoss([1, 'rightRedo']).mistake,
      });
    },
  );

  test('a loss in a later session restarts the count', () => {
    expect(playAfterLoss([1, 'rightRedo'], [4, 'half']).mistake).toMatchObject({
      dueDate: getDate(5),
      rightCount: 0,
    });
  });

  test.each([
    ['on its due date', [1, 'right'], 1],
    ['before its due date', [0, 'right'], 0],
    ['by a guess', [1, 'guess'], 0],
  ])(
    'a right answer in a later session %s, %j, gives a count of %d',
    (_, step, expected) => {
      expect(playAfterLoss(step).mistake.rightCount).toBe(expected);
    },
  );

  test('saving it keeps its schedule', () => {
    expect(playAfterLoss([1, 'rightRedo'], [2, 'save']).mistake).toMatchObject({
      dueDate: getDate(8),
      isSaved: true,
    });
  });

  test('a wrong redo does not keep it once its session is deleted', () => {
    expect(
      findMistake('dm-1', [], playAfterLoss([1, 'wrongRedo']).note),
    ).toBeNull();
  });

  test('a redo counts when the clock is behind the session', () => {
    const { mistake, attempts, note } = playAfterLoss();
    const { changes } = applyRedo(mistake, true, {
      epochMs: -DAY_MS,
      date: getDate(1),
    });
    expect(
      findMistake('dm-1', attempts, { ...note, ...changes }).rightCount,
    ).toBe(1);
  });
});

test('a saved question that was cleared is not saved when it is missed again', () => {
  const { mistake } = playSteps([
    [0, 'save'],
    [1, 'rightRedo'],
    [8, 'rightRedo'],
    [20, 'wrong'],
    [21, 'wrongRedo'],
  ]);
  expect(mistake.isSaved).toBe(false);
});

test('a cleared question can be saved again', () => {
  const { mistake } = playSteps([
    [0, 'wrong'],
    [1, 'rightRedo'],
    [8, 'rightRedo'],
    [9, 'save'],
  ]);
  expect(mistake).toMatchObject({ dueDate: getDate(10), rightCount: 0 });
});
