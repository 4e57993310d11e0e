import { createQuestions } from '../../../test/support/questionFixtures';
import {
  applySteps,
  combineSteps,
  selectAnswer,
  sendTriage,
  startDrill,
  waitSeconds,
} from '../../../test/support/sessionFixtures';
import { describePace, getDrillHint, getDrillPrompt } from './helpers';

/** The drill has three questions, each with a target of 60 s. */
const playDrill = (drillMode, steps, options) =>
  applySteps(startDrill(drillMode, createQuestions('dm', 3), options), steps);
const answerAfter = seconds =>
  combineSteps(
    waitSeconds(seconds),
    selectAnswer('correct'),
    sendTriage('answer'),
  );

test.each([
  [12, '12\u00a0s ahead'],
  [-20, '20\u00a0s behind'],
  [-75, '1\u00a0min 15\u00a0s behind'],
  [-0.4, 'On pace'],
])('describes %d seconds ahead', (secondsAhead, expected) => {
  expect(describePace(secondsAhead)).toBe(expected);
});

describe('getDrillPrompt', () => {
  test.each([
    [41, null],
    [42, 'Solve, or guess and flag?'],
  ])('after %d s of a triage question it is %j', (seconds, expected) => {
    expect(getDrillPrompt(playDrill('triage', [waitSeconds(seconds)]))).toBe(
      expected,
    );
  });

  test('counts the blanks while there is just time to guess them', () => {
    // The guess drill's clock is 108 s.
    const state = playDrill('guess', [answerAfter(50), waitSeconds(48)]);

    expect(getDrillPrompt(state)).toBe('Guess now: 2 still blank');
  });

  test('does not ask for a guess when nothing is blank', () => {
    const state = playDrill('guess', [
      answerAfter(50),
      answerAfter(50),
      selectAnswer('correct'),
      waitSeconds(5),
    ]);

    expect(getDrillPrompt(state)).toBeNull();
  });

  test('is null in a pack drill, even at the end of its budget', () => {
    expect(getDrillPrompt(playDrill('pack', [waitSeconds(175)]))).toBeNull();
  });
});

describe('getDrillHint', () => {
  test.each(['pack', 'pace'])(
    'says that answers are late once a %s drill’s budget is spent',
    drillMode => {
      expect(getDrillHint(playDrill(drillMode, [waitSeconds(180)]))).toBe(
        'Late: blank for skills',
      );
    },
  );

  test('does not call an answer late if it was chosen in time', () => {
    const state = playDrill('pack', [
      selectAnswer('correct'),
      waitSeconds(180),
    ]);

    expect(getDrillHint(state)).toBe('A change now is late');
  });

  test('does not call a repeat late, since it never counted', () => {
    const state = playDrill('pack', [waitSeconds(180)], { seenIds: ['dm-1'] });

    expect(getDrillHint(state)).toBe('Repeat: not counted');
  });

  test('does not label a repeat in the guess drill, where it counts', () => {
    expect(getDrillHint(playDrill('guess', [], { seenIds: ['dm-1'] }))).toBe(
      '',
    );
  });

  test('counts the parked questions', () => {
    expect(getDrillHint(playDrill('triage', [sendTriage('flag')]))).toBe(
      '1 parked',
    );
  });
});
